import { HOUR_MS } from "../common";

export const REMINDER_KINDS = ["reminder_24h", "reminder_2h"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** How long before the start of an event each reminder is due. */
export const REMINDER_LEAD_TIMES_MS: Record<ReminderKind, number> = {
  reminder_24h: 24 * HOUR_MS,
  reminder_2h: 2 * HOUR_MS,
};
