export function createMapDouble() {
  return {};
}
