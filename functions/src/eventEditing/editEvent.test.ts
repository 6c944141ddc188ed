import { DAY_MS, getRemainingCount, HOUR_MS } from "@tamani/domain";
import { buildEventForm, buildTicketTypeForm } from "@test/eventForm";
import { insertUser } from "@test/functions/context";
import { createEventEditingHarness, holdNextCommit, readCollection } from "@test/functions/editing";
import { advanceEventJob } from "./eventJobs";
import { MAX_DAILY_SCHEDULE_CHANGES } from "./publishEvent";

const NEW_START = buildEventForm().startsAt + HOUR_MS;

const setCapacity = (harness, capacity) =>
  harness.editEvent({ ticketTypes: [buildTicketTypeForm({ capacity })] });
const readStartTimes = async (harness) =>
  (await harness.readTickets()).map(({ event }) => event.startsAt);

describe("with capacity 100, 60 tickets sold and 5 pending", () => {
  let harness;
  beforeAll(async () => {
    harness = await createEventEditingHarness();
    await Promise.all(Array.from({ length: 6 }, () => harness.buyTickets({ quantity: 10 })));
    await harness.startOrder({ quantity: 5 });
  });

  test("capacity 64 is refused, naming the minimum 65", async () => {
    const ticketType = (await harness.ticketTypeReference.get()).data();

    await expect(setCapacity(harness, "64")).rejects.toMatchObject({
      code: "CAPACITY_BELOW_ALLOCATED",
      details: { minimum: 65 },
    });

    expect((await harness.ticketTypeReference.get()).data()).toEqual(ticketType);
  });

  test("capacity 65 leaves 0 remaining", async () => {
    await setCapacity(harness, "65");

    expect(getRemainingCount((await harness.ticketTypeReference.get()).data())).toBe(0);
  });

  test("the ticket type cannot be deleted", async () => {
    const ticketTypes = [buildTicketTypeForm({ id: "vip", name: "VIP" })];

    await expect(harness.editEvent({ ticketTypes })).rejects.toMatchObject({
      code: "TICKET_TYPE_HAS_ORDERS",
      details: { name: "Standard" },
    });

    expect(
      await readCollection(harness.context, `events/${harness.eventId}/ticketTypes`),
    ).toMatchObject([{ id: "standard" }]);
  });
});

test("a ticket type without orders can be deleted", async () => {
  const harness = await createEventEditingHarness();

  await harness.editEvent({ ticketTypes: [buildTicketTypeForm({ id: "vip", name: "VIP" })] });

  expect(
    await readCollection(harness.context, `events/${harness.eventId}/ticketTypes`),
  ).toMatchObject([{ id: "vip" }]);
});

test("a reservation that read the old capacity is refused by the new one", async () => {
  const harness = await createEventEditingHarness();
  const commit = holdNextCommit(harness.context);
  const reservation = harness.placeOrder({ quantity: 5 });
  await commit.reached;

  await setCapacity(harness, "4");
  commit.release();

  await expect(reservation).rejects.toMatchObject({ code: "SOLD_OUT" });
  expect(await harness.readAllocatedCount()).toBe(0);
});

test("a new time reaches every ticket, over several pages", async () => {
  const harness = await createEventEditingHarness();
  await harness.buyTickets({ quantity: 5 });
  harness.clock.now += HOUR_MS;

  await harness.editEvent({ startsAt: NEW_START });
  await harness.runJobs();

  expect(await harness.readTickets()).toMatchObject(
    Array(5).fill({
      status: "valid",
      event: { startsAt: NEW_START },
      updatedAt: harness.clock.now,
    }),
  );
});

test("a new venue is announced once to each holder", async () => {
  const harness = await createEventEditingHarness();
  const { user, caller } = await insertUser(harness.context);
  await harness.buyTickets({ quantity: 3, caller });
  await harness.buyTickets({ quantity: 2 });

  await harness.editEvent({ venue: "Palais de la Culture" });
  await harness.runJobs();

  expect(await harness.readNotifications("event_changed")).toMatchObject([
    { userId: user.id, venue: "Palais de la Culture" },
  ]);
  expect(await harness.readSms()).toHaveLength(2);
});

test("a new address under the same venue name reaches the ticket and its holder", async () => {
  const harness = await createEventEditingHarness();
  await harness.buyTickets({ caller: (await insertUser(harness.context)).caller });
  const address = "Zone 4, Marcory";

  await harness.editEvent({ address });
  await harness.runJobs();

  expect(await harness.readTickets()).toMatchObject([{ event: { address } }]);
  expect(await harness.readNotifications("event_changed")).toMatchObject([{ address }]);
  expect(await harness.readSms()).toMatchObject([{ text: expect.stringContaining(address) }]);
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
  const harness = await createEventEditingHarness();
  await harness.buyTickets();

  await harness.editEvent(changes);
  await harness.runJobs();

  expect(await harness.readTickets()).toMatchObject([expectedFields]);
  expect(await harness.readSms()).toEqual([]);
});

test("a repeated edit queues no second job", async () => {
  const harness = await createEventEditingHarness();
  await harness.buyTickets();
  await harness.editEvent({ startsAt: NEW_START });
  await harness.runJobs();

  await harness.editEvent({ startsAt: NEW_START });

  expect(await harness.readJob()).toMatchObject({ phase: "done" });
});

test("a second edit during the job also reaches the tickets that the job had covered", async () => {
  const harness = await createEventEditingHarness();
  await harness.buyTickets({ quantity: 5 });
  await harness.editEvent({ startsAt: NEW_START });
  await advanceEventJob(harness.jobContext, harness.eventId);
  await advanceEventJob(harness.jobContext, harness.eventId);
  expect(await harness.readJob()).toMatchObject({ phase: "tickets", processedCount: 2 });

  await harness.editEvent({ startsAt: NEW_START + HOUR_MS });
  await harness.runJobs();

  expect(await readStartTimes(harness)).toEqual(Array(5).fill(NEW_START + HOUR_MS));
});

test("a settlement that read the old time and commits after the job issues the new time", async () => {
  const harness = await createEventEditingHarness();
  const { orderId } = await harness.startOrder();
  harness.approvePayment(orderId);
  const commit = holdNextCommit(harness.context);
  const settlement = harness.sendCallback(orderId);
  await commit.reached;

  await harness.editEvent({ startsAt: NEW_START });
  await harness.runJobs();
  expect(await harness.readJob()).toMatchObject({ phase: "done", processedCount: 0 });
  commit.release();
  await settlement;

  expect(await readStartTimes(harness)).toEqual([NEW_START]);
});

test("a free order that read the old time issues the new time", async () => {
  const harness = await createEventEditingHarness({ priceXof: 0 });
  const ticketTypes = [buildTicketTypeForm({ price: "0" })];
  await harness.editEvent({ ticketTypes });
  const { caller } = await insertUser(harness.context);
  const commit = holdNextCommit(harness.context);
  const order = harness.placeOrder({ caller });
  await commit.reached;

  await harness.editEvent({ ticketTypes, startsAt: NEW_START });
  commit.release();
  await order;

  expect(await readStartTimes(harness)).toEqual([NEW_START]);
});

test("changes of venue after sales are limited per day", async () => {
  const harness = await createEventEditingHarness();
  await harness.buyTickets();
  for (let count = 1; count <= MAX_DAILY_SCHEDULE_CHANGES; count++)
    await harness.editEvent({ venue: `Salle ${count}` });

  await expect(harness.editEvent({ venue: "Stade" })).rejects.toMatchObject({
    code: "TOO_MANY_SCHEDULE_CHANGES",
  });

  expect((await harness.readEvent()).venue).toBe(`Salle ${MAX_DAILY_SCHEDULE_CHANGES}`);
});

test("an event that has ended cannot be postponed", async () => {
  const harness = await createEventEditingHarness();
  harness.clock.now = harness.event.endsAt;

  await expect(harness.editEvent({ endsAt: harness.clock.now + DAY_MS })).rejects.toMatchObject({
    code: "EVENT_ALREADY_ENDED",
  });

  expect((await harness.readEvent()).endsAt).toBe(harness.event.endsAt);
});

test("a cancelled event cannot be published again", async () => {
  const harness = await createEventEditingHarness();
  await harness.cancelEvent();

  await expect(harness.editEvent({})).rejects.toMatchObject({ code: "EVENT_CANCELLED" });

  expect((await harness.readEvent()).status).toBe("cancelled");
});
