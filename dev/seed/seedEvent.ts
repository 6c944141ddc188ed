import type { Category, Coordinates } from "@tamani/domain";
import { TEST_LOGINS } from "../testLogins";

/** Only `lagune` can sign in. Its events start unsold, because their sales need real orders. */
export const ORGANIZERS = {
  lagune: TEST_LOGINS.organizer,
  ebrie: { id: "ebrie", displayName: "Ébrié Live" },
  eburnea: { id: "eburnea", displayName: "Galerie Éburnéa" },
  centre: { id: "centre", displayName: "Cultures du Centre" },
  teranga: { id: "teranga", displayName: "Teranga Scènes" },
  atlantique: { id: "atlantique", displayName: "Atlantique Spectacles" },
  sahel: { id: "sahel", displayName: "Sahel en Fête" },
};

export interface SeedEvent {
  id: string;
  title: string;
  description: string;
  category: Category;
  /** A file name in artwork/, without its extension. */
  artwork: string;
  organizer: { id: string; displayName: string };
  cityId: string;
  /** Null for an online event. */
  venue: (Coordinates & { name: string; address: string }) | null;
  artists: string[];
  /** `dayOffset` counts days from today; `startTime` is the city's local time. */
  schedule: { dayOffset: number; startTime: string; durationHours: number };
  /** The id of a ticket type is its name in lower case, without accents: "pass-3-jours". */
  ticketTypes: { name: string; priceXof: number; capacity: number; allocatedCount?: number }[];
}
