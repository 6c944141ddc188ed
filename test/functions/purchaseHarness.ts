import { randomInt, randomUUID } from "node:crypto";
import { salesTotalsSchema, type Operator, type TicketType } from "@tamani/domain";
import { createContext, type Dependencies } from "../../functions/src/context";
import { getEvents, getTicketTypes } from "../../functions/src/events/collections";
import { createOrder } from "../../functions/src/orders/createOrder";
import { getOrders, getSalesTotals } from "../../functions/src/orders/orderDocument";
import type { OrderItem } from "../../functions/src/orders/product";
import { handlePaymentCallback } from "../../functions/src/payments/paymentCallback";
import { getPayments } from "../../functions/src/payments/paymentDocument";
import { startPayment } from "../../functions/src/payments/startPayment";
import type { Caller } from "../../functions/src/runtime/caller";
import { getTickets } from "../../functions/src/tickets/ticketDocument";
import { createTestCaller, createTestContext, insertEvent } from "./context";
import { createScriptedOperator } from "./scriptedOperator";

const NO_PAUSES = { stockIntervalMs: 0, settlementIntervalMs: 0, operatorRequestIntervalMs: 0 };

export interface Selection {
  item: OrderItem;
  displayedAmountXof: number;
}

interface OrderOptions {
  quantity?: number;
  /** Replaces the default selection of tickets. */
  selection?: Selection;
  operator?: Operator;
  payerPhone?: string;
  caller?: Caller;
}

/**
 * Creates an event on sale and the helpers of purchase tests. By default MTN and Orange are one
 * scripted operator, and only MTN has a refund API.
 */
export async function createPurchaseHarness(
  ticketTypeOverrides: Partial<TicketType> = {},
  dependencyOverrides: Partial<Dependencies> = {},
) {
  const { script, adapter } = createScriptedOperator();
  const operators = { CI: { mtn: adapter, orange: { ...adapter, refundPayment: undefined } } };
  const base = createTestContext({ operators, ...dependencyOverrides });
  const context = createContext(base.context, NO_PAUSES);
  /** Creates another function instance, with its own queues, on the same database. */
  const createInstance = (overrides: Partial<Dependencies> = {}) =>
    createContext({ ...context, ...overrides }, NO_PAUSES);
  const { firestore } = context;
  const { event, ticketType } = await insertEvent(context, {}, ticketTypeOverrides);
  const ticketTypeReference = getTicketTypes(firestore, event.id).doc(ticketType.id);

  function selectTickets(quantity: number): Selection {
    return {
      item: {
        kind: "ticket",
        eventId: event.id,
        ticketTypeId: ticketType.id,
        quantity,
        holderName: "Awa Koné",
        holderPhone: null,
      },
      displayedAmountXof: ticketType.priceXof * quantity,
    };
  }

  function buildRequest({
    quantity = 1,
    selection = selectTickets(quantity),
    operator = "mtn",
    payerPhone = `+22505${randomInt(1000, 10_000)}${randomInt(1000, 9000)}`,
  }: OrderOptions = {}) {
    return {
      ...selection,
      idempotencyKey: randomUUID(),
      payment: selection.displayedAmountXof === 0 ? null : { operator, payerPhone },
      locale: "fr" as const,
    };
  }

  async function placeOrder(options: OrderOptions = {}, instance = context) {
    const caller = options.caller ?? createTestCaller();
    const { order } = await createOrder(instance, caller, buildRequest(options));
    return { caller, order, orderId: order.id };
  }

  async function startOrder(options: OrderOptions = {}, instance = context) {
    const { caller, orderId } = await placeOrder(options, instance);
    return { caller, orderId, ...(await startPayment(instance, caller, { orderId })) };
  }

  function approvePayment(orderId: string) {
    script.statuses.set(orderId, { state: "succeeded", transactionId: `TX${orderId}` });
  }

  function sendCallback(orderId: string, instance = context, operator: Operator = "mtn") {
    const path = `/${operator}/CI/${orderId}`;
    const rawBody = Buffer.from(JSON.stringify({ externalId: orderId, status: "SUCCESSFUL" }));
    return handlePaymentCallback(instance, { method: "PUT", path, headers: {}, rawBody });
  }

  async function buyTickets(options: OrderOptions = {}) {
    const purchase = await startOrder(options);
    approvePayment(purchase.orderId);
    await sendCallback(purchase.orderId, context, options.operator);
    return purchase;
  }

  return {
    ...base,
    context,
    script,
    adapter,
    event,
    ticketTypeReference,
    createInstance,
    buildRequest,
    placeOrder,
    startOrder,
    approvePayment,
    sendCallback,
    buyTickets,
    /** Writes what the first commit of a cancellation writes. */
    closeSales: () =>
      firestore
        .batch()
        .update(getEvents(firestore).doc(event.id), { status: "cancelled" })
        .update(ticketTypeReference, { isSalesClosed: true })
        .commit(),
    readOrder: async (id: string) => (await getOrders(firestore).doc(id).get()).data()!,
    readPayment: async (id: string) => (await getPayments(firestore).doc(id).get()).data()!,
    readOrders: async () => (await getOrders(firestore).get()).docs.map((order) => order.data()),
    readTickets: async () =>
      (await getTickets(firestore).get()).docs.map((ticket) => ticket.data()),
    readAllocatedCount: async () => (await ticketTypeReference.get()).data()!.allocatedCount,
    readTotals: async (subjectId = event.id) =>
      salesTotalsSchema.parse(
        (await getSalesTotals(firestore).doc(subjectId).get()).data() ?? { organizerId: "" },
      ),
  };
}
