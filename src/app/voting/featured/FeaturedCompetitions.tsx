export function FeaturedCompetitions() {
  return null;
}
