import type { Event } from "@tamani/domain";
import { createTestContext, insertEvent, insertUser } from "./context";

/** Creates an organizer with one published event. */
export async function createWorkspace(eventOverrides: Partial<Event> = {}) {
  const { context, clock } = createTestContext();
  const { user, caller } = await insertUser(context, {
    isOrganizer: true,
    email: "organizer@example.com",
  });
  const { event } = await insertEvent(context, { organizerId: user.id, ...eventOverrides });
  return { context, clock, organizer: user, caller, event, eventId: event.id };
}
