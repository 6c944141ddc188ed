import { insertUser } from "@test/functions/context";
import { createEventEditingHarness, holdNextCommit } from "@test/functions/editing";
import { getTickets } from "../tickets/ticketDocument";
import { previewEventCancellation } from "./cancelEvent";
import { advanceEventJob, getEventJobProgress } from "./eventJobs";

const getStatuses = (documents) => documents.map(({ status }) => status).sort();

/** Sells 5 tickets in 3 orders: one of a member, and two of guests. */
async function createHarnessWithSales() {
  const harness = await createEventEditingHarness();
  const { user, caller } = await insertUser(harness.context);
  await harness.buyTickets({ quantity: 3, caller });
  await harness.buyTickets();
  await harness.buyTickets({ operator: "orange" });
  return { ...harness, member: user };
}

async function expectCompleteCancellation(harness) {
  expect(getStatuses(await harness.readOrders())).toEqual(Array(3).fill("refund_pending"));
  expect(getStatuses(await harness.readTickets())).toEqual(Array(5).fill("cancelled"));
  expect(await harness.readTotals()).toMatchObject({
    soldCount: 0,
    grossXof: 25_000,
    refundedXof: 25_000,
  });
  expect(await harness.readNotifications("event_cancelled")).toMatchObject([
    { userId: harness.member.id },
  ]);
  expect(await harness.readSms()).toHaveLength(3);
  expect(await harness.readJob()).toMatchObject({ phase: "done" });
}

test("the preview counts holders, money and pending tickets", async () => {
  const harness = await createHarnessWithSales();
  await harness.startOrder({ quantity: 2 });

  const preview = await previewEventCancellation(harness.context, harness.organizer, {
    eventId: harness.eventId,
  });

  expect(preview).toEqual({ holderCount: 5, refundXof: 25_000, pendingCount: 2 });
});

test("sales stop before the job runs", async () => {
  const harness = await createEventEditingHarness();

  await harness.cancelEvent();

  await expect(harness.placeOrder()).rejects.toMatchObject({ code: "EVENT_CANCELLED" });
  expect((await harness.ticketTypeReference.get()).data().isSalesClosed).toBe(true);
});

test("cancellation is refused after the end", async () => {
  const harness = await createEventEditingHarness();
  harness.clock.now = harness.event.endsAt;

  await expect(harness.cancelEvent()).rejects.toMatchObject({ code: "EVENT_ALREADY_ENDED" });

  expect((await harness.readEvent()).status).toBe("published");
  expect(await harness.readJob()).toBeUndefined();
});

test("the job marks refunds, cancels tickets and tells each holder once", async () => {
  const harness = await createHarnessWithSales();

  await harness.cancelEvent();
  await harness.runJobs();

  await expectCompleteCancellation(harness);
});

test("a repeated request does not restart the job", async () => {
  const harness = await createHarnessWithSales();
  await harness.cancelEvent();
  await harness.runJobs();

  await harness.cancelEvent();

  await expectCompleteCancellation(harness);
});

test.each([
  ["an order page", 1, "batch"],
  ["a ticket page", 4, "runTransaction"],
])("the next run finishes a job that crashed in %s", async (_name, pageCount, method) => {
  const harness = await createHarnessWithSales();
  await harness.cancelEvent();
  for (let count = 0; count < pageCount; count++)
    await advanceEventJob(harness.jobContext, harness.eventId);
  jest.spyOn(harness.context.firestore, method).mockImplementationOnce(() => {
    throw new Error("Simulated crash");
  });
  await harness.runJobs();
  expect(harness.logEntries).toContainEqual(expect.objectContaining({ message: "Job failed" }));

  await harness.runJobs();

  await expectCompleteCancellation(harness);
});

test("a run that overlaps another refunds nothing twice", async () => {
  const harness = await createHarnessWithSales();
  await harness.cancelEvent();
  const commit = holdNextCommit(harness.context);
  const slowRun = advanceEventJob(harness.createInstance(), harness.eventId);
  await commit.reached;

  await harness.runJobs();
  commit.release();
  await slowRun;

  await expectCompleteCancellation(harness);
});

test("progress counts the tickets covered so far", async () => {
  const harness = await createHarnessWithSales();
  await harness.cancelEvent();
  for (let count = 0; count < 4; count++)
    await advanceEventJob(harness.jobContext, harness.eventId);

  const progress = await getEventJobProgress(harness.context, harness.organizer, {
    eventId: harness.eventId,
  });

  expect(progress).toMatchObject({ phase: "tickets", ticketCount: 5, processedCount: 2 });
});

test("a reservation that read the event before its cancellation is refused", async () => {
  const harness = await createEventEditingHarness();
  const commit = holdNextCommit(harness.context);
  const reservation = harness.placeOrder();
  await commit.reached;

  await harness.cancelEvent();
  await harness.runJobs();
  commit.release();

  await expect(reservation).rejects.toMatchObject({ code: "EVENT_CANCELLED" });
  expect(await harness.readOrders()).toEqual([]);
});

test.each([
  ["before", ["cancelled"]],
  ["after", []],
])("a settlement in flight that commits %s the job is refunded", async (timing, ticketStatuses) => {
  const harness = await createEventEditingHarness();
  const { orderId } = await harness.startOrder();
  harness.approvePayment(orderId);
  const commit = holdNextCommit(harness.context);
  const settlement = harness.sendCallback(orderId);
  await commit.reached;

  await harness.cancelEvent();
  if (timing === "after") await harness.runJobs();
  commit.release();
  await settlement;
  await harness.runJobs();

  expect((await harness.readOrder(orderId)).status).toBe("refund_pending");
  expect(getStatuses(await harness.readTickets())).toEqual(ticketStatuses);
});

test("an unclaimed transfer is cancelled, and only its recipient gets the SMS", async () => {
  const harness = await createEventEditingHarness();
  await harness.buyTickets();
  const [ticket] = await harness.readTickets();
  const tickets = getTickets(harness.context.firestore);
  await tickets.doc(ticket.id).update({ status: "transferred" });
  await tickets
    .doc("unclaimed")
    .set({ ...ticket, id: "unclaimed", ownerKey: null, holderPhone: "+2250700000001" });

  await harness.cancelEvent();
  await harness.runJobs();

  expect(getStatuses(await harness.readTickets())).toEqual(["cancelled", "transferred"]);
  expect(await harness.readSms()).toMatchObject([{ phone: "+2250700000001" }]);
});

test("a free order loses its tickets and gets no refund", async () => {
  const harness = await createEventEditingHarness({ priceXof: 0 });
  const { caller } = await insertUser(harness.context);
  const { orderId } = await harness.placeOrder({ caller, quantity: 2 });

  await harness.cancelEvent();
  await harness.runJobs();

  expect(getStatuses(await harness.readTickets())).toEqual(["cancelled", "cancelled"]);
  expect(await harness.readPayment(orderId)).toMatchObject({
    refundReference: null,
    nextCheckAt: null,
  });
});
