import type { Event, TicketType } from "@tamani/domain";
import { getFunctionsUrl } from "../../dev/addresses";
import { createDevDependencies } from "../../dev/functions/dependencies";
import { createContext } from "../../functions/src/context";
import { insertEvent } from "../../test/functions/insertEvent";

/** Server-side access to the running emulators, to arrange and inspect data. */
export const serverContext = createContext(createDevDependencies());

/** Publishes an event of the test's own, with the cover of a seeded one. */
export async function publishEvent(
  event: Partial<Event> = {},
  ticketType: Partial<TicketType> = {},
) {
  const { docs } = await serverContext.firestore
    .collection("events")
    .where("category", "==", event.category ?? "concert")
    .get();
  return insertEvent(
    serverContext,
    {
      coverImageId: docs.map((document) => document.get("coverImageId")).find(Boolean) ?? null,
      ...event,
    },
    ticketType,
  );
}

export async function runScheduledJobs(): Promise<void> {
  const response = await fetch(`${getFunctionsUrl()}/runScheduledJobs`, { method: "POST" });
  if (!response.ok) throw new Error(`runScheduledJobs answered ${response.status}`);
}
