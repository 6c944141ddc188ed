import { DAY_MS, type CompetitionForm } from "@tamani/domain";
import { START_TIME } from "./builders";

/** Builds a complete form, whose voting opens a day after `START_TIME`. */
export function buildCompetitionForm(overrides: Partial<CompetitionForm> = {}): CompetitionForm {
  return {
    coverImageId: null,
    name: "Voix d’Or",
    description: "Le grand concours de chant, départagé par le public.",
    eventId: null,
    timeZone: "Africa/Abidjan",
    startsAt: START_TIME + DAY_MS,
    endsAt: START_TIME + 3 * DAY_MS,
    contestants: [
      { id: "aicha", name: "Aïcha Traoré", photoImageId: null },
      { id: "moussa", name: "Moussa Diop", photoImageId: null },
    ],
    votePacks: [
      { id: "one", votes: "1", price: "200" },
      { id: "ten", votes: "10", price: "1000" },
    ],
    ...overrides,
  };
}
