import {
  REMINDER_KINDS,
  REMINDER_LEAD_TIMES_MS,
  type EventSummary,
  type ListedEvent,
  type Ticket,
} from "@tamani/domain";
import type { ScheduledMessage, Subject } from "@/services/push";
import { createPushMessage, formatSchedule } from "./content";
import type { Localization } from "./localization";

interface ReminderSources {
  tickets: Ticket[];
  favorites: ListedEvent[];
}

/** A ticket takes precedence over a favorite: its reminder opens the QR code, which works offline. */
function getEventsById({ tickets, favorites }: ReminderSources) {
  const eventsById = new Map<string, { event: EventSummary; subject: Subject }>();
  for (const event of favorites)
    eventsById.set(event.id, { event, subject: { type: "event", id: event.id } });
  for (const { id, eventId, event } of tickets.filter(({ status }) => status === "valid"))
    eventsById.set(eventId, { event, subject: { type: "ticket", id } });
  // The two copies are refreshed apart, so either may learn of a cancellation first.
  for (const { id, status } of favorites) if (status === "cancelled") eventsById.delete(id);
  for (const { eventId, status } of tickets) if (status === "cancelled") eventsById.delete(eventId);
  return eventsById;
}

/** Returns the reminders that are still to come, one of each kind per event. */
export function createReminders(
  localization: Localization,
  sources: ReminderSources,
  now: number,
): ScheduledMessage[] {
  return [...getEventsById(sources)].flatMap(([eventId, { event, subject }]) =>
    REMINDER_KINDS.flatMap((kind) => {
      const displayAt = event.startsAt - REMINDER_LEAD_TIMES_MS[kind];
      if (displayAt <= now) return [];
      const message = createPushMessage(`${kind}_${eventId}`, {
        headline: localization.t(`notifications.headlines.${kind}`),
        title: event.title,
        detail: formatSchedule(localization, event),
        subject,
      });
      return { ...message, displayAt };
    }),
  );
}
