export function OrganizerSection() {
  return null;
}
