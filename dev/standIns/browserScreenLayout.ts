/**
 * On a phone, a covered screen keeps its layout. The browser's stack removes it with
 * `display: none`, so that a list measures each row as 0 high and draws all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `#root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
