const STYLES = `
  :root { color-scheme: light dark; --page: #fff8ee; --card: #fff; --border: #e3e3e5;
    --text: #0f172a; --secondary: #475569; --success: #15803d; --warning: #b45309; --error: #b91c1c }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0c0c1b; --card: #1a1b2e; --border: #2e3049; --text: #f8fafc;
      --secondary: #a9b4c6; --success: #4ade80; --warning: #fbbf24; --error: #fca5a5 } }
  * { box-sizing: border-box; margin: 0 }
  body { border-top: 6px solid #ff8a00; background: var(--page); color: var(--text);
    font: 15px/1.5 system-ui, sans-serif }
  main { max-width: 960px; margin: auto; padding: 24px 16px; display: grid; gap: 20px }
  main:has(> article) { max-width: 440px }
  h1 { font-size: 24px } h2 { font-size: 17px } p, small { color: var(--secondary) }
  .columns { display: grid; gap: 20px; align-items: start;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)) }
  section, article { display: grid; gap: 10px }
  article { padding: 16px; background: var(--card); border: 1px solid var(--border);
    border-radius: 14px; overflow-wrap: anywhere }
  .row, form { display: flex; flex-wrap: wrap; gap: 8px; align-items: center }
  .operator { padding: 2px 10px; border-radius: 8px; color: #0f172a; font-weight: 700 }
  .wave { background: #1dc8ff } .mtn { background: #ffcc00 } .orange { background: #ff7900 }
  .moov { background: #0066b3; color: #fff }
  .state { margin-left: auto; font-weight: 600; color: var(--error) }
  .pending { color: var(--warning) } .succeeded { color: var(--success) }
  button, select, .button { min-height: 44px; padding: 10px 16px; border: 1px solid #7c8aa0;
    border-radius: 10px; background: var(--card); color: var(--text); font: inherit;
    text-align: center; text-decoration: none; cursor: pointer }
  article button { flex: 1 }
  .primary { background: #0066cc; border-color: #0066cc; color: #fff; font-weight: 600 }
  ul { columns: 200px; padding: 0; list-style: none; color: var(--secondary) }`;

/** Replaces the element #live when the server renders it differently. */
const REFRESH_SCRIPT = `
  setInterval(async () => {
    const text = await (await fetch(location.href)).text();
    const next = new DOMParser().parseFromString(text, "text/html").getElementById("live");
    const current = document.getElementById("live");
    if (next.innerHTML !== current.innerHTML) current.replaceWith(next);
  }, 1000);`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderLayout(title: string, content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLES}</style>
<main><header><h1>${title}</h1><p>Simulated for development. No money moves.</p></header>${content}</main>
<script>${REFRESH_SCRIPT}</script></html>`;
}
