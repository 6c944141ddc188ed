export function EventMap() {
  return null;
}
