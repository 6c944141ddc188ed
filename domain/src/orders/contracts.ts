import { z } from "zod";
import {
  countrySchema,
  countSchema,
  cursorSchema,
  e164Schema,
  emptySchema,
  idSchema,
  localeSchema,
  personNameSchema,
  timeSchema,
} from "../common";
import { MAX_TICKETS_PER_ORDER, operatorSchema, orderSchema } from "./order";

/** 26 base-36 digits hold 134 bits, and fit every operator's reference field. */
export const ORDER_ID_LENGTH = 26;

const orderIdRequestSchema = z.object({ orderId: idSchema });

/** `serverTime` lets the countdown ignore a wrong device clock. */
const orderResponseSchema = z.object({ order: orderSchema, serverTime: timeSchema });

const ticketItemSchema = z.object({
  kind: z.literal("ticket"),
  eventId: idSchema,
  ticketTypeId: idSchema,
  quantity: z.number().int().min(1).max(MAX_TICKETS_PER_ORDER),
  holderName: personNameSchema,
  /** Set when someone else pays; otherwise the holder's phone is the payer's. */
  holderPhone: e164Schema.nullable(),
});

const voteItemSchema = z.object({
  kind: z.literal("vote"),
  competitionId: idSchema,
  contestantId: idSchema,
  votePackId: idSchema,
});

export const listOperatorsContract = {
  name: "listOperators",
  request: emptySchema,
  response: z.object({ operatorsByCountry: z.record(countrySchema, z.array(operatorSchema)) }),
};

export const createOrderContract = {
  name: "createOrder",
  request: z.object({
    /** Stored by the app before the call. A repeat with the same key returns the same order. */
    idempotencyKey: z.uuid(),
    item: z.discriminatedUnion("kind", [ticketItemSchema, voteItemSchema]),
    displayedAmountXof: countSchema,
    /** Null for a free order, which is returned already paid. */
    payment: z.object({ operator: operatorSchema, payerPhone: e164Schema }).nullable(),
    /** The language of SMS about the order's tickets. */
    locale: localeSchema,
  }),
  response: orderResponseSchema,
};

/** Requests the debit at most once. A repeat returns the stored `paymentUrl` (Wave and Orange). */
export const startPaymentContract = {
  name: "startPayment",
  request: orderIdRequestSchema,
  response: orderResponseSchema.extend({ paymentUrl: z.url().nullable() }),
};

/** Queries the operator, unless it was queried for this order within the last seconds. */
export const refreshOrderContract = {
  name: "refreshOrder",
  request: orderIdRequestSchema,
  response: orderResponseSchema,
};

/** The caller's orders, newest first. */
export const listOrdersContract = {
  name: "listOrders",
  request: z.object({ cursor: cursorSchema }),
  response: z.object({ orders: z.array(orderSchema), nextCursor: cursorSchema }),
};

export const getReceiptContract = {
  name: "getReceipt",
  request: orderIdRequestSchema,
  response: z.object({
    order: orderSchema,
    payerPhone: z.string().nullable(),
    operatorReference: z.string().nullable(),
  }),
};
