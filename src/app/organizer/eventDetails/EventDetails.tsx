export function EventDetails(_props: { eventId: string }) {
  return null;
}
