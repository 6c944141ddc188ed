import { createTestCaller, createTestContext } from "../../../test/functions/context";
import { insertTickets } from "../../../test/functions/insertTickets";
import { listTickets } from "./listTickets";

function createScenario() {
  const { context } = createTestContext();
  const caller = createTestCaller();
  return {
    context,
    insertOwnTickets: (overrides = {}, ticketCount = 1) =>
      insertTickets(context, { ownerKey: caller.ownerKey, ...overrides }, ticketCount),
    list: (request = {}) => listTickets(context, caller, { cursor: null, ...request }),
  };
}

test("lists the caller's tickets and nobody else's", async () => {
  const { context, insertOwnTickets, list } = createScenario();
  const ownTickets = await insertOwnTickets();
  await insertTickets(context, { ownerKey: createTestCaller().ownerKey });
  expect((await list()).tickets).toEqual(ownTickets);
});

test("omits a ticket that was transferred away", async () => {
  const { insertOwnTickets, list } = createScenario();
  await insertOwnTickets({ status: "transferred" });
  expect((await list()).tickets).toEqual([]);
});

test("restricts the list to one order", async () => {
  const { insertOwnTickets, list } = createScenario();
  const orderTickets = await insertOwnTickets({ orderId: "first" });
  await insertOwnTickets({ orderId: "second" });
  expect((await list({ orderId: "first" })).tickets).toEqual(orderTickets);
});

test("returns nothing for the id of someone else's order", async () => {
  const { context, list } = createScenario();
  await insertTickets(context, { ownerKey: createTestCaller().ownerKey, orderId: "foreign" });
  expect((await list({ orderId: "foreign" })).tickets).toEqual([]);
});

test("pages through tickets that share a creation time", async () => {
  const { insertOwnTickets, list } = createScenario();
  await insertOwnTickets({}, 130);
  const firstPage = await list();
  const lastPage = await list({ cursor: firstPage.nextCursor });
  const ids = [...firstPage.tickets, ...lastPage.tickets].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([130, 130, null]);
});
