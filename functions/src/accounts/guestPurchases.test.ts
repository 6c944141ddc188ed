import { buildTicket } from "@test/builders";
import { createTestCaller, insertUser } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { getTickets } from "../tickets/ticketDocument";
import { countGuestPurchases, moveGuestPurchases } from "./guestPurchases";

/** A guest, and a member who signs in on the guest's device. */
async function createSharedDevice() {
  const harness = await createPurchaseHarness();
  const guest = createTestCaller();
  const { caller } = await insertUser(harness.context);
  return { harness, guest, member: { ...caller, deviceOwnerKey: guest.deviceOwnerKey } };
}

/** Runs `beforeTransaction` ahead of each transaction. */
function interceptTransactions({ context: { firestore } }, beforeTransaction) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, "runTransaction").mockImplementation(async (update) => {
    await beforeTransaction();
    return runTransaction(update);
  });
}

test("gives the member the orders and tickets, with their secrets unchanged", async () => {
  const { harness, guest, member } = await createSharedDevice();
  const { orderId } = await harness.buyTickets({ caller: guest });
  const [ticket] = await harness.readTickets();
  harness.clock.now += 1000;
  await moveGuestPurchases(harness.context, member);
  const { ownerKey, userId } = member;
  expect(await harness.readOrder(orderId)).toMatchObject({ ownerKey, userId });
  expect(await harness.readTickets()).toEqual([
    { ...ticket, ownerKey, holderUserId: userId, updatedAt: harness.clock.now },
  ]);
});

test("leaves the purchases of another device alone", async () => {
  const { harness, member } = await createSharedDevice();
  const { caller } = await harness.buyTickets();
  await moveGuestPurchases(harness.context, member);
  expect(await countGuestPurchases(harness.context, caller)).toEqual({
    ticketCount: 1,
    orderCount: 1,
  });
});

test("a repeat changes nothing", async () => {
  const { harness, guest, member } = await createSharedDevice();
  await harness.buyTickets({ caller: guest });
  await moveGuestPurchases(harness.context, member);
  const tickets = await harness.readTickets();
  harness.clock.now += 1000;
  await moveGuestPurchases(harness.context, member);
  expect(await harness.readTickets()).toEqual(tickets);
});

test("resumes a move that was interrupted between two pages", async () => {
  const { harness, guest, member } = await createSharedDevice();
  const batch = harness.context.firestore.batch();
  for (const ticket of Array.from({ length: 130 }, () => buildTicket()))
    batch.set(getTickets(harness.context.firestore).doc(ticket.id), {
      ...ticket,
      ownerKey: guest.ownerKey,
    });
  await batch.commit();
  interceptTransactions(harness, jest.fn().mockResolvedValueOnce().mockRejectedValueOnce("crash"));
  await expect(moveGuestPurchases(harness.context, member)).rejects.toBe("crash");
  expect((await countGuestPurchases(harness.context, member)).ticketCount).toBe(30);

  await moveGuestPurchases(harness.context, member);
  expect((await countGuestPurchases(harness.context, member)).ticketCount).toBe(0);
});

test("a settlement that read the order before the move issues its tickets to the member", async () => {
  const { harness, guest, member } = await createSharedDevice();
  const { orderId } = await harness.startOrder({ caller: guest });
  harness.approvePayment(orderId);
  const firestore = Object.create(harness.context.firestore);
  const commitOwnerKeys = [];
  firestore.batch = () => {
    const batch = harness.context.firestore.batch();
    const [create, commit] = [batch.create.bind(batch), batch.commit.bind(batch)];
    batch.create = (reference, ticket) => {
      commitOwnerKeys.push(ticket.ownerKey);
      return create(reference, ticket);
    };
    batch.commit = () => moveGuestPurchases(harness.context, member).then(commit);
    return batch;
  };
  await harness.sendCallback(orderId, harness.createInstance({ firestore }));
  expect(commitOwnerKeys).toEqual([guest.ownerKey, member.ownerKey]);
  expect(await harness.readTickets()).toMatchObject([{ holderUserId: member.userId }]);
});

test("moves the tickets of a settlement that commits after the move has begun", async () => {
  const { harness, guest, member } = await createSharedDevice();
  const { orderId } = await harness.startOrder({ caller: guest });
  harness.approvePayment(orderId);
  let issuedTickets;
  const settleOnce = jest.fn().mockImplementationOnce(async () => {
    await harness.sendCallback(orderId);
    issuedTickets = await harness.readTickets();
  });
  interceptTransactions(harness, settleOnce);
  await moveGuestPurchases(harness.context, member);
  expect(issuedTickets).toMatchObject([{ holderUserId: null }]);
  expect(await harness.readTickets()).toMatchObject([{ holderUserId: member.userId }]);
});

test("leaves a ticket that someone else claimed after the move had listed it", async () => {
  const { harness, guest, member } = await createSharedDevice();
  const reference = getTickets(harness.context.firestore).doc();
  await reference.set({ ...buildTicket(), ownerKey: guest.ownerKey });
  interceptTransactions(harness, () => reference.update({ ownerKey: "user:claimant" }));
  await moveGuestPurchases(harness.context, member);
  expect(await harness.readTickets()).toMatchObject([{ ownerKey: "user:claimant" }]);
});

test.each([
  ["a guest", null],
  ["a deleted account", "deleted"],
])("refuses %s", async (_name, userId) => {
  const { harness, guest, member } = await createSharedDevice();
  await harness.buyTickets({ caller: guest });
  await expect(moveGuestPurchases(harness.context, { ...member, userId })).rejects.toMatchObject({
    code: "SIGN_IN_REQUIRED",
  });
  expect(await countGuestPurchases(harness.context, guest)).toEqual({
    ticketCount: 1,
    orderCount: 1,
  });
});
