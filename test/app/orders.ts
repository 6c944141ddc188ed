import { randomUUID } from "node:crypto";
import {
  countrySchema,
  createOrderContract,
  listOperatorsContract,
  refreshOrderContract,
  startPaymentContract,
  type Order,
} from "@tamani/domain";
import type { Runtime } from "@/contexts/runtime";
import { getStoredAttempts, type OrderAttempt } from "@/lib/orders/attempts";
import { buildOrder } from "../builders";
import { backend, mockFunction, setDocument } from "./backend";

export function setOrder(order: Order): void {
  setDocument(`orders/${order.id}`, order);
}

export function getOrderResponse(orderId: string) {
  return { order: backend.documents.get(`orders/${orderId}`) as Order, serverTime: Date.now() };
}

/** Answers the order callables; `createOrder` makes the order "new-order". */
export function mockOrderFunctions({ paymentUrl = null as string | null } = {}) {
  const operatorsByCountry = {
    ...Object.fromEntries(countrySchema.options.map((country) => [country, []])),
    CI: ["wave", "mtn", "orange", "moov"],
    SN: ["wave", "orange"],
  };
  mockFunction(listOperatorsContract, () => ({ operatorsByCountry }));
  return {
    createOrder: mockFunction(createOrderContract, ({ payment }) => {
      const operator = payment?.operator ?? null;
      const status = payment ? "pending" : "paid";
      setOrder(buildOrder({ id: "new-order", operator, status, isPaymentStarted: false }));
      return getOrderResponse("new-order");
    }),
    startPayment: mockFunction(startPaymentContract, ({ orderId }) => {
      setOrder({ ...getOrderResponse(orderId).order, isPaymentStarted: true });
      return { ...getOrderResponse(orderId), paymentUrl };
    }),
    refreshOrder: mockFunction(refreshOrderContract, ({ orderId }) => getOrderResponse(orderId)),
  };
}

export function buildAttempt(overrides: Partial<OrderAttempt> = {}): OrderAttempt {
  return {
    idempotencyKey: randomUUID(),
    values: {
      item: {
        kind: "ticket",
        eventId: "event",
        ticketTypeId: "standard",
        quantity: 2,
        holderName: "Awa Koné",
        holderPhone: null,
      },
      displayedAmountXof: 10_000,
      payment: { operator: "mtn", payerPhone: "+2250501234567" },
    },
    createdAt: Date.now(),
    orderId: "order",
    isOutcomeShown: false,
    ...overrides,
  };
}

/** Returns the `prepare` option of `renderScreen` that stores a guest's attempt. */
export function storeAttempt(attempt = buildAttempt()) {
  return ({ deviceStore }: Runtime) => deviceStore.set(getStoredAttempts(null), [attempt]);
}
