import { buildTicket } from "@test/builders";
import { createTestCaller, insertUser } from "@test/functions/context";
import { createShop } from "@test/functions/shop";
import { getTickets } from "../tickets/ticketDocument";
import { countGuestPurchases, moveGuestPurchases } from "./guestPurchases";

/** A guest, and a member who signs in on the guest's device. */
async function createSharedDevice() {
  const shop = await createShop();
  const guest = createTestCaller();
  const { caller } = await insertUser(shop.context);
  return { shop, guest, member: { ...caller, deviceOwnerKey: guest.deviceOwnerKey } };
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
  const { shop, guest, member } = await createSharedDevice();
  const { orderId } = await shop.buyTickets({ caller: guest });
  const [ticket] = await shop.readTickets();
  shop.clock.now += 1000;
  await moveGuestPurchases(shop.context, member);
  const { ownerKey, userId } = member;
  expect(await shop.readOrder(orderId)).toMatchObject({ ownerKey, userId });
  expect(await shop.readTickets()).toEqual([
    { ...ticket, ownerKey, holderUserId: userId, updatedAt: shop.clock.now },
  ]);
});

test("leaves the purchases of another device alone", async () => {
  const { shop, member } = await createSharedDevice();
  const { caller } = await shop.buyTickets();
  await moveGuestPurchases(shop.context, member);
  expect(await countGuestPurchases(shop.context, caller)).toEqual({
    ticketCount: 1,
    orderCount: 1,
  });
});

test("a repeat changes nothing", async () => {
  const { shop, guest, member } = await createSharedDevice();
  await shop.buyTickets({ caller: guest });
  await moveGuestPurchases(shop.context, member);
  const tickets = await shop.readTickets();
  shop.clock.now += 1000;
  await moveGuestPurchases(shop.context, member);
  expect(await shop.readTickets()).toEqual(tickets);
});

test("resumes a move that was interrupted between two pages", async () => {
  const { shop, guest, member } = await createSharedDevice();
  const batch = shop.context.firestore.batch();
  for (const ticket of Array.from({ length: 130 }, () => buildTicket()))
    batch.set(getTickets(shop.context.firestore).doc(ticket.id), {
      ...ticket,
      ownerKey: guest.ownerKey,
    });
  await batch.commit();
  interceptTransactions(shop, jest.fn().mockResolvedValueOnce().mockRejectedValueOnce("crash"));
  await expect(moveGuestPurchases(shop.context, member)).rejects.toBe("crash");
  expect((await countGuestPurchases(shop.context, member)).ticketCount).toBe(30);

  await moveGuestPurchases(shop.context, member);
  expect((await countGuestPurchases(shop.context, member)).ticketCount).toBe(0);
});

test("a settlement that read the order before the move issues its tickets to the member", async () => {
  const { shop, guest, member } = await createSharedDevice();
  const { orderId } = await shop.startOrder({ caller: guest });
  shop.approvePayment(orderId);
  const firestore = Object.create(shop.context.firestore);
  const commitOwnerKeys = [];
  firestore.batch = () => {
    const batch = shop.context.firestore.batch();
    const [create, commit] = [batch.create.bind(batch), batch.commit.bind(batch)];
    batch.create = (reference, ticket) => {
      commitOwnerKeys.push(ticket.ownerKey);
      return create(reference, ticket);
    };
    batch.commit = () => moveGuestPurchases(shop.context, member).then(commit);
    return batch;
  };
  await shop.sendCallback(orderId, shop.createInstance({ firestore }));
  expect(commitOwnerKeys).toEqual([guest.ownerKey, member.ownerKey]);
  expect(await shop.readTickets()).toMatchObject([{ holderUserId: member.userId }]);
});

test("moves the tickets of a settlement that commits after the move has begun", async () => {
  const { shop, guest, member } = await createSharedDevice();
  const { orderId } = await shop.startOrder({ caller: guest });
  shop.approvePayment(orderId);
  let issuedTickets;
  const settleOnce = jest.fn().mockImplementationOnce(async () => {
    await shop.sendCallback(orderId);
    issuedTickets = await shop.readTickets();
  });
  interceptTransactions(shop, settleOnce);
  await moveGuestPurchases(shop.context, member);
  expect(issuedTickets).toMatchObject([{ holderUserId: null }]);
  expect(await shop.readTickets()).toMatchObject([{ holderUserId: member.userId }]);
});

test("leaves a ticket that someone else claimed after the move had listed it", async () => {
  const { shop, guest, member } = await createSharedDevice();
  const reference = getTickets(shop.context.firestore).doc();
  await reference.set({ ...buildTicket(), ownerKey: guest.ownerKey });
  interceptTransactions(shop, () => reference.update({ ownerKey: "user:claimant" }));
  await moveGuestPurchases(shop.context, member);
  expect(await shop.readTickets()).toMatchObject([{ ownerKey: "user:claimant" }]);
});

test.each([
  ["a guest", null],
  ["a deleted account", "deleted"],
])("refuses %s", async (_name, userId) => {
  const { shop, guest, member } = await createSharedDevice();
  await shop.buyTickets({ caller: guest });
  await expect(moveGuestPurchases(shop.context, { ...member, userId })).rejects.toMatchObject({
    code: "SIGN_IN_REQUIRED",
  });
  expect(await countGuestPurchases(shop.context, guest)).toEqual({ ticketCount: 1, orderCount: 1 });
});
