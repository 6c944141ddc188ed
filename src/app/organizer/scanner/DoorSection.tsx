export function DoorSection() {
  return null;
}
