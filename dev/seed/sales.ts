import { randomUUID } from "node:crypto";
import { DAY_MS, type TicketType } from "@tamani/domain";
import type { Context } from "../../functions/src/context";
import { getTicketTypes } from "../../functions/src/events/collections";
import { createOrder } from "../../functions/src/orders/createOrder";
import { settleOrder } from "../../functions/src/orders/settleOrder";
import { startPayment } from "../../functions/src/payments/startPayment";
import { scanTicket } from "../../functions/src/scans/scanTicket";
import { getTickets } from "../../functions/src/tickets/ticketDocument";
import { grantStaffAccess } from "../../functions/src/workspace/staff";
import { TEST_LOGINS } from "../testLogins";
import { createBuyer, type Buyer } from "./buyers";
import { createSalesContext, createSeedCaller } from "./salesContext";

const ORDER_COUNTS = {
  "festival-du-baobab": 70,
  "rooftop-afrobeats": 55,
  "abidjan-rit": 35,
  "trophees-de-la-lagune": 10,
};
/** The next event, which has door staff and check-ins. */
const DOOR_EVENT_ID = "rooftop-afrobeats";
const CHECK_IN_COUNT = 40;
const SALES_PERIOD_MS = 6 * DAY_MS;

interface Sale extends Buyer {
  ticketType: TicketType;
  userId: string | null;
  time: number;
}

async function planSales(context: Context, eventId: string, orderCount: number): Promise<Sale[]> {
  const { docs } = await getTicketTypes(context.firestore, eventId).orderBy("sortIndex").get();
  const [mainType, premiumType] = docs.map((document) => document.data());
  if (!mainType || !premiumType) throw new Error(`Event "${eventId}" needs two ticket types`);
  return Array.from({ length: orderCount }, (_, index) => ({
    ...createBuyer(`${eventId}/${index}`),
    ticketType: index % 9 === 4 ? premiumType : mainType,
    userId: null,
    // The exponent makes sales accelerate towards today.
    time: context.getCurrentTime() - Math.round(SALES_PERIOD_MS * (index / orderCount) ** 1.4),
  }));
}

async function createSale(salesContext: Context, sale: Sale): Promise<void> {
  const { ticketType, quantity, holderName, operator, payerPhone, userId, time } = sale;
  const context = { ...salesContext, getCurrentTime: () => time };
  const caller = createSeedCaller(userId);
  const { eventId, id: ticketTypeId, priceXof } = ticketType;
  const { order } = await createOrder(context, caller, {
    idempotencyKey: randomUUID(),
    item: { kind: "ticket", eventId, ticketTypeId, quantity, holderName, holderPhone: null },
    displayedAmountXof: priceXof * quantity,
    payment: { operator, payerPhone },
    locale: "fr",
  });
  await startPayment(context, caller, { orderId: order.id });
  await settleOrder(context, order, { state: "succeeded", transactionId: `TX${order.id}` });
}

async function seedDoor(context: Context): Promise<void> {
  const { organizer, doorStaff } = TEST_LOGINS;
  const eventId = DOOR_EVENT_ID;
  await grantStaffAccess(context, createSeedCaller(organizer.id), {
    eventId,
    email: doorStaff.email,
  });

  const { docs } = await getTickets(context.firestore).where("eventId", "==", eventId).get();
  const guestTickets = docs.filter((ticket) => ticket.data().holderUserId === null);
  const caller = createSeedCaller(doorStaff.id);
  await Promise.all(
    guestTickets.slice(0, CHECK_IN_COUNT).map(({ id }) =>
      scanTicket(context, caller, {
        eventId,
        scanId: randomUUID(),
        code: { kind: "ticketId", value: id },
        gateName: "Porte A",
      }),
    ),
  );
}

/** Sells a week of tickets for the test organizer's events, through the real handlers. */
export async function seedSales(baseContext: Context): Promise<void> {
  const context = createSalesContext(baseContext);
  const { id: userId, displayName: holderName } = TEST_LOGINS.member;
  const plans = await Promise.all(
    Object.entries(ORDER_COUNTS).map(([eventId, count]) => planSales(context, eventId, count)),
  );
  // The test member makes one purchase for each of the first two events.
  const memberSales = plans
    .slice(0, 2)
    .flatMap((sales) => sales.slice(10, 11))
    .map((sale) => ({ ...sale, userId, holderName, quantity: 2 }));
  await Promise.all([...plans.flat(), ...memberSales].map((sale) => createSale(context, sale)));
  await seedDoor(context);
}
