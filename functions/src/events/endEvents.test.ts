import { START_TIME } from "@test/builders";
import { createTestContext, insertEvent } from "@test/functions/context";
import { getEvents } from "./collections";
import { endEvents } from "./endEvents";

test.each([
  ["a past event as ended", { endsAt: START_TIME }, "ended"],
  ["an ongoing event as published", { startsAt: 0, endsAt: START_TIME + 1 }, "published"],
  ["a past cancelled event as cancelled", { endsAt: START_TIME, status: "cancelled" }, "cancelled"],
])("stores %s", async (_name, overrides, expectedStatus) => {
  const { context } = createTestContext();
  const { event } = await insertEvent(context, overrides);

  await endEvents(context);

  expect((await getEvents(context.firestore).doc(event.id).get()).get("status")).toBe(
    expectedStatus,
  );
});
