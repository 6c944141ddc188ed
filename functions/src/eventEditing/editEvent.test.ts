import { DAY_MS, getRemainingCount, HOUR_MS } from "@tamani/domain";
import { buildEventForm, buildTicketTypeForm } from "@test/eventForm";
import { insertUser } from "@test/functions/context";
import { createEditableShop, holdNextCommit, readCollection } from "@test/functions/editing";
import { advanceEventJob } from "./eventJobs";
import { MAX_DAILY_SCHEDULE_CHANGES } from "./publishEvent";

const NEW_START = buildEventForm().startsAt + HOUR_MS;

const setCapacity = (shop, capacity) =>
  shop.editEvent({ ticketTypes: [buildTicketTypeForm({ capacity })] });
const readStartTimes = async (shop) =>
  (await shop.readTickets()).map(({ event }) => event.startsAt);

describe("with capacity 100, 60 tickets sold and 5 pending", () => {
  let shop;
  beforeAll(async () => {
    shop = await createEditableShop();
    await Promise.all(Array.from({ length: 6 }, () => shop.buyTickets({ quantity: 10 })));
    await shop.startOrder({ quantity: 5 });
  });

  test("capacity 64 is refused, naming the minimum 65", async () => {
    const ticketType = (await shop.ticketTypeReference.get()).data();

    await expect(setCapacity(shop, "64")).rejects.toMatchObject({
      code: "CAPACITY_BELOW_ALLOCATED",
      details: { minimum: 65 },
    });

    expect((await shop.ticketTypeReference.get()).data()).toEqual(ticketType);
  });

  test("capacity 65 leaves 0 remaining", async () => {
    await setCapacity(shop, "65");

    expect(getRemainingCount((await shop.ticketTypeReference.get()).data())).toBe(0);
  });

  test("the ticket type cannot be deleted", async () => {
    const ticketTypes = [buildTicketTypeForm({ id: "vip", name: "VIP" })];

    await expect(shop.editEvent({ ticketTypes })).rejects.toMatchObject({
      code: "TICKET_TYPE_HAS_ORDERS",
      details: { name: "Standard" },
    });

    expect(await readCollection(shop.context, `events/${shop.eventId}/ticketTypes`)).toMatchObject([
      { id: "standard" },
    ]);
  });
});

test("a ticket type without orders can be deleted", async () => {
  const shop = await createEditableShop();

  await shop.editEvent({ ticketTypes: [buildTicketTypeForm({ id: "vip", name: "VIP" })] });

  expect(await readCollection(shop.context, `events/${shop.eventId}/ticketTypes`)).toMatchObject([
    { id: "vip" },
  ]);
});

test("a reservation that read the old capacity is refused by the new one", async () => {
  const shop = await createEditableShop();
  const commit = holdNextCommit(shop.context);
  const reservation = shop.placeOrder({ quantity: 5 });
  await commit.reached;

  await setCapacity(shop, "4");
  commit.release();

  await expect(reservation).rejects.toMatchObject({ code: "SOLD_OUT" });
  expect(await shop.readAllocatedCount()).toBe(0);
});

test("a new time reaches every ticket, over several pages", async () => {
  const shop = await createEditableShop();
  await shop.buyTickets({ quantity: 5 });
  shop.clock.now += HOUR_MS;

  await shop.editEvent({ startsAt: NEW_START });
  await shop.runJobs();

  expect(await shop.readTickets()).toMatchObject(
    Array(5).fill({ status: "valid", event: { startsAt: NEW_START }, updatedAt: shop.clock.now }),
  );
});

test("a new venue is announced once to each holder", async () => {
  const shop = await createEditableShop();
  const { user, caller } = await insertUser(shop.context);
  await shop.buyTickets({ quantity: 3, caller });
  await shop.buyTickets({ quantity: 2 });

  await shop.editEvent({ venue: "Palais de la Culture" });
  await shop.runJobs();

  expect(await shop.readNotifications("event_changed")).toMatchObject([
    { userId: user.id, venue: "Palais de la Culture" },
  ]);
  expect(await shop.readSms()).toHaveLength(2);
});

test("a new address under the same venue name reaches the ticket and its holder", async () => {
  const shop = await createEditableShop();
  await shop.buyTickets({ caller: (await insertUser(shop.context)).caller });
  const address = "Zone 4, Marcory";

  await shop.editEvent({ address });
  await shop.runJobs();

  expect(await shop.readTickets()).toMatchObject([{ event: { address } }]);
  expect(await shop.readNotifications("event_changed")).toMatchObject([{ address }]);
  expect(await shop.readSms()).toMatchObject([{ text: expect.stringContaining(address) }]);
});

test.each([
  ["title", { title: "Zouglou Live" }, { event: { title: "Zouglou Live" } }],
  ["cover", { coverImageId: "a".repeat(32) }, { event: { coverImageId: "a".repeat(32) } }],
  [
    "ticket type name",
    { ticketTypes: [buildTicketTypeForm({ name: "Fosse" })] },
    { ticketTypeName: "Fosse" },
  ],
])("a new %s reaches tickets without an announcement", async (_name, changes, expectedFields) => {
  const shop = await createEditableShop();
  await shop.buyTickets();

  await shop.editEvent(changes);
  await shop.runJobs();

  expect(await shop.readTickets()).toMatchObject([expectedFields]);
  expect(await shop.readSms()).toEqual([]);
});

test("a repeated edit queues no second job", async () => {
  const shop = await createEditableShop();
  await shop.buyTickets();
  await shop.editEvent({ startsAt: NEW_START });
  await shop.runJobs();

  await shop.editEvent({ startsAt: NEW_START });

  expect(await shop.readJob()).toMatchObject({ phase: "done" });
});

test("a second edit during the job also reaches the tickets that the job had covered", async () => {
  const shop = await createEditableShop();
  await shop.buyTickets({ quantity: 5 });
  await shop.editEvent({ startsAt: NEW_START });
  await advanceEventJob(shop.jobContext, shop.eventId);
  await advanceEventJob(shop.jobContext, shop.eventId);
  expect(await shop.readJob()).toMatchObject({ phase: "tickets", processedCount: 2 });

  await shop.editEvent({ startsAt: NEW_START + HOUR_MS });
  await shop.runJobs();

  expect(await readStartTimes(shop)).toEqual(Array(5).fill(NEW_START + HOUR_MS));
});

test("a settlement that read the old time and commits after the job issues the new time", async () => {
  const shop = await createEditableShop();
  const { orderId } = await shop.startOrder();
  shop.approvePayment(orderId);
  const commit = holdNextCommit(shop.context);
  const settlement = shop.sendCallback(orderId);
  await commit.reached;

  await shop.editEvent({ startsAt: NEW_START });
  await shop.runJobs();
  expect(await shop.readJob()).toMatchObject({ phase: "done", processedCount: 0 });
  commit.release();
  await settlement;

  expect(await readStartTimes(shop)).toEqual([NEW_START]);
});

test("a free order that read the old time issues the new time", async () => {
  const shop = await createEditableShop({ priceXof: 0 });
  const ticketTypes = [buildTicketTypeForm({ price: "0" })];
  await shop.editEvent({ ticketTypes });
  const { caller } = await insertUser(shop.context);
  const commit = holdNextCommit(shop.context);
  const order = shop.placeOrder({ caller });
  await commit.reached;

  await shop.editEvent({ ticketTypes, startsAt: NEW_START });
  commit.release();
  await order;

  expect(await readStartTimes(shop)).toEqual([NEW_START]);
});

test("changes of venue after sales are limited per day", async () => {
  const shop = await createEditableShop();
  await shop.buyTickets();
  for (let count = 1; count <= MAX_DAILY_SCHEDULE_CHANGES; count++)
    await shop.editEvent({ venue: `Salle ${count}` });

  await expect(shop.editEvent({ venue: "Stade" })).rejects.toMatchObject({
    code: "TOO_MANY_SCHEDULE_CHANGES",
  });

  expect((await shop.readEvent()).venue).toBe(`Salle ${MAX_DAILY_SCHEDULE_CHANGES}`);
});

test("an event that has ended cannot be postponed", async () => {
  const shop = await createEditableShop();
  shop.clock.now = shop.event.endsAt;

  await expect(shop.editEvent({ endsAt: shop.clock.now + DAY_MS })).rejects.toMatchObject({
    code: "EVENT_ALREADY_ENDED",
  });

  expect((await shop.readEvent()).endsAt).toBe(shop.event.endsAt);
});

test("a cancelled event cannot be published again", async () => {
  const shop = await createEditableShop();
  await shop.cancelEvent();

  await expect(shop.editEvent({})).rejects.toMatchObject({ code: "EVENT_CANCELLED" });

  expect((await shop.readEvent()).status).toBe("cancelled");
});
