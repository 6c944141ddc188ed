import { DAY_MS, getDayKey, MINUTE_MS } from "@tamani/domain";
import { createId, START_TIME } from "@test/builders";
import { buildCompetition } from "@test/competitionBuilders";
import { createTestCaller } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { createTransferScenario, FRIEND_EMAIL, FRIEND_PHONE } from "@test/functions/transfers";
import { createWorkspace } from "@test/functions/workspace";
import { getCompetitions } from "../competitions/collections";
import { getEvents } from "../events/collections";
import { cancelOrder } from "../orders/cancelOrder";
import { getSalesTotals } from "../orders/orderDocument";
import { scanTicket } from "../scans/scanTicket";
import { getEventStatistics } from "./getEventStatistics";

function readStatistics({ context, event }) {
  return getEventStatistics(context, createTestCaller(event.organizerId), { eventId: event.id });
}

test("an event without sales has zero totals and no votes", async () => {
  expect(await readStatistics(await createWorkspace())).toMatchObject({
    totals: { soldCount: 0, grossXof: 0, refundedXof: 0 },
    capacity: 100,
    admittedCount: 0,
    voteCount: null,
  });
});

test("the figures equal the paid orders after a refund, and ignore a pending order", async () => {
  const harness = await createPurchaseHarness();
  await harness.buyTickets({ quantity: 2, operator: "mtn" });
  await harness.buyTickets({ quantity: 3, operator: "orange" });
  await harness.startOrder({ quantity: 4 });
  const { orderId } = await harness.buyTickets({ quantity: 1, operator: "mtn" });
  await cancelOrder(harness.context, await harness.readOrder(orderId));

  const { totals } = await readStatistics(harness);

  const expectedTotal = { soldCount: 5, grossXof: 30_000, refundedXof: 5000 };
  expect(totals).toMatchObject({
    ...expectedTotal,
    byItem: { standard: expectedTotal },
    byOperator: {
      mtn: { soldCount: 2, grossXof: 15_000, refundedXof: 5000 },
      orange: { soldCount: 3, grossXof: 15_000, refundedXof: 0 },
    },
  });
});

test.each([FRIEND_EMAIL, FRIEND_PHONE])(
  "a transfer by $kind changes no figure",
  async (recipient) => {
    const scenario = await createTransferScenario();
    await scenario.sendTransfer(recipient);

    const { totals } = await readStatistics(scenario);

    expect(await scenario.readTickets()).toHaveLength(2);
    expect(totals).toMatchObject({ soldCount: 1, grossXof: 5000, refundedXof: 0 });
  },
);

test("a sale at 23:30 UTC counts on the next day in Cotonou", async () => {
  const harness = await createPurchaseHarness();
  const events = getEvents(harness.context.firestore);
  await events.doc(harness.event.id).update({ timeZone: "Africa/Porto-Novo" });
  const nextMidnight = Date.parse(getDayKey(START_TIME + 2 * DAY_MS, "UTC"));
  harness.clock.now = nextMidnight - 30 * MINUTE_MS;
  await harness.buyTickets();

  const { totals } = await readStatistics(harness);

  expect(Object.keys(totals.byDay)).toEqual([getDayKey(nextMidnight, "UTC")]);
});

test("a ticket that is scanned twice is one check-in", async () => {
  const harness = await createPurchaseHarness();
  await harness.buyTickets({ quantity: 2 });
  const [ticket] = await harness.readTickets();
  const scanEntryCode = {
    eventId: harness.event.id,
    code: { kind: "ticketId", value: ticket.id },
    gateName: null,
  };
  for (const scanId of [createId(), createId()])
    await scanTicket(harness.context, createTestCaller(harness.event.organizerId), {
      ...scanEntryCode,
      scanId,
    });

  expect(await readStatistics(harness)).toMatchObject({
    admittedCount: 1,
    totals: { soldCount: 2 },
  });
});

test("votes are those of the organizer's competitions that name the event", async () => {
  const workspace = await createWorkspace();
  const { firestore } = workspace.context;
  const { id: eventId, organizerId } = workspace.event;
  for (const [soldCount, overrides] of [
    [1, { organizerId, eventId }],
    [10, { organizerId, eventId }],
    [100, { organizerId, eventId: null }],
    [1000, { organizerId: "other", eventId }],
  ]) {
    const competition = buildCompetition(overrides);
    await getCompetitions(firestore).doc(competition.id).set(competition);
    await getSalesTotals(firestore).doc(competition.id).set({ organizerId, soldCount });
  }

  expect((await readStatistics(workspace)).voteCount).toBe(11);
});
