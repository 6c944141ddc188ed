import { insertUser } from "@test/functions/context";
import { createEditableShop, holdNextCommit } from "@test/functions/editing";
import { getTickets } from "../tickets/ticketDocument";
import { previewEventCancellation } from "./cancelEvent";
import { advanceEventJob, getEventJobProgress } from "./eventJobs";

const getStatuses = (documents) => documents.map(({ status }) => status).sort();

/** Sells 5 tickets in 3 orders: one of a member, and two of guests. */
async function createShopWithSales() {
  const shop = await createEditableShop();
  const { user, caller } = await insertUser(shop.context);
  await shop.buyTickets({ quantity: 3, caller });
  await shop.buyTickets();
  await shop.buyTickets({ operator: "orange" });
  return { ...shop, member: user };
}

async function expectCompleteCancellation(shop) {
  expect(getStatuses(await shop.readOrders())).toEqual(Array(3).fill("refund_pending"));
  expect(getStatuses(await shop.readTickets())).toEqual(Array(5).fill("cancelled"));
  expect(await shop.readTotals()).toMatchObject({
    soldCount: 0,
    grossXof: 25_000,
    refundedXof: 25_000,
  });
  expect(await shop.readNotifications("event_cancelled")).toMatchObject([
    { userId: shop.member.id },
  ]);
  expect(await shop.readSms()).toHaveLength(3);
  expect(await shop.readJob()).toMatchObject({ phase: "done" });
}

test("the preview counts holders, money and pending tickets", async () => {
  const shop = await createShopWithSales();
  await shop.startOrder({ quantity: 2 });

  const preview = await previewEventCancellation(shop.context, shop.organizer, {
    eventId: shop.eventId,
  });

  expect(preview).toEqual({ holderCount: 5, refundXof: 25_000, pendingCount: 2 });
});

test("sales stop before the job runs", async () => {
  const shop = await createEditableShop();

  await shop.cancelEvent();

  await expect(shop.placeOrder()).rejects.toMatchObject({ code: "EVENT_CANCELLED" });
  expect((await shop.ticketTypeReference.get()).data().isSalesClosed).toBe(true);
});

test("cancellation is refused after the end", async () => {
  const shop = await createEditableShop();
  shop.clock.now = shop.event.endsAt;

  await expect(shop.cancelEvent()).rejects.toMatchObject({ code: "EVENT_ALREADY_ENDED" });

  expect((await shop.readEvent()).status).toBe("published");
  expect(await shop.readJob()).toBeUndefined();
});

test("the job marks refunds, cancels tickets and tells each holder once", async () => {
  const shop = await createShopWithSales();

  await shop.cancelEvent();
  await shop.runJobs();

  await expectCompleteCancellation(shop);
});

test("a repeated request does not restart the job", async () => {
  const shop = await createShopWithSales();
  await shop.cancelEvent();
  await shop.runJobs();

  await shop.cancelEvent();

  await expectCompleteCancellation(shop);
});

test.each([
  ["an order page", 1, "batch"],
  ["a ticket page", 4, "runTransaction"],
])("the next run finishes a job that crashed in %s", async (_name, pageCount, method) => {
  const shop = await createShopWithSales();
  await shop.cancelEvent();
  for (let count = 0; count < pageCount; count++)
    await advanceEventJob(shop.jobContext, shop.eventId);
  jest.spyOn(shop.context.firestore, method).mockImplementationOnce(() => {
    throw new Error("Simulated crash");
  });
  await shop.runJobs();
  expect(shop.logEntries).toContainEqual(expect.objectContaining({ message: "Job failed" }));

  await shop.runJobs();

  await expectCompleteCancellation(shop);
});

test("a run that overlaps another refunds nothing twice", async () => {
  const shop = await createShopWithSales();
  await shop.cancelEvent();
  const commit = holdNextCommit(shop.context);
  const slowRun = advanceEventJob(shop.createInstance(), shop.eventId);
  await commit.reached;

  await shop.runJobs();
  commit.release();
  await slowRun;

  await expectCompleteCancellation(shop);
});

test("progress counts the tickets covered so far", async () => {
  const shop = await createShopWithSales();
  await shop.cancelEvent();
  for (let count = 0; count < 4; count++) await advanceEventJob(shop.jobContext, shop.eventId);

  const progress = await getEventJobProgress(shop.context, shop.organizer, {
    eventId: shop.eventId,
  });

  expect(progress).toMatchObject({ phase: "tickets", ticketCount: 5, processedCount: 2 });
});

test("a reservation that read the event before its cancellation is refused", async () => {
  const shop = await createEditableShop();
  const commit = holdNextCommit(shop.context);
  const reservation = shop.placeOrder();
  await commit.reached;

  await shop.cancelEvent();
  await shop.runJobs();
  commit.release();

  await expect(reservation).rejects.toMatchObject({ code: "EVENT_CANCELLED" });
  expect(await shop.readOrders()).toEqual([]);
});

test.each([
  ["before", ["cancelled"]],
  ["after", []],
])("a settlement in flight that commits %s the job is refunded", async (timing, ticketStatuses) => {
  const shop = await createEditableShop();
  const { orderId } = await shop.startOrder();
  shop.approvePayment(orderId);
  const commit = holdNextCommit(shop.context);
  const settlement = shop.sendCallback(orderId);
  await commit.reached;

  await shop.cancelEvent();
  if (timing === "after") await shop.runJobs();
  commit.release();
  await settlement;
  await shop.runJobs();

  expect((await shop.readOrder(orderId)).status).toBe("refund_pending");
  expect(getStatuses(await shop.readTickets())).toEqual(ticketStatuses);
});

test("an unclaimed transfer is cancelled, and only its recipient gets the SMS", async () => {
  const shop = await createEditableShop();
  await shop.buyTickets();
  const [ticket] = await shop.readTickets();
  const tickets = getTickets(shop.context.firestore);
  await tickets.doc(ticket.id).update({ status: "transferred" });
  await tickets
    .doc("unclaimed")
    .set({ ...ticket, id: "unclaimed", ownerKey: null, holderPhone: "+2250700000001" });

  await shop.cancelEvent();
  await shop.runJobs();

  expect(getStatuses(await shop.readTickets())).toEqual(["cancelled", "transferred"]);
  expect(await shop.readSms()).toMatchObject([{ phone: "+2250700000001" }]);
});

test("a free order loses its tickets and gets no refund", async () => {
  const shop = await createEditableShop({ priceXof: 0 });
  const { caller } = await insertUser(shop.context);
  const { orderId } = await shop.placeOrder({ caller, quantity: 2 });

  await shop.cancelEvent();
  await shop.runJobs();

  expect(getStatuses(await shop.readTickets())).toEqual(["cancelled", "cancelled"]);
  expect(await shop.readPayment(orderId)).toMatchObject({
    refundReference: null,
    nextCheckAt: null,
  });
});
