export function OrganizerCompetitions() {
  return null;
}
