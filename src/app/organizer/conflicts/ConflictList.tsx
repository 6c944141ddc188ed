export function ConflictList(_props: { eventId: string }) {
  return null;
}
