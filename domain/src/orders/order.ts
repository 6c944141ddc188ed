import { z } from "zod";
import { countSchema, idSchema, MINUTE_MS, timeSchema } from "../common";

export const ORDER_TIMEOUT_MS = 10 * MINUTE_MS;
export const UNSTARTED_ORDER_TIMEOUT_MS = 2 * MINUTE_MS;
export const MAX_TICKETS_PER_ORDER = 10;

export const operatorSchema = z.enum(["wave", "mtn", "orange", "moov"]);
export type Operator = z.infer<typeof operatorSchema>;

export const orderStatusSchema = z.enum([
  "pending",
  "paid",
  "failed",
  "expired",
  "refund_pending",
  "refunded",
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const failureCodeSchema = z.enum([
  "DECLINED",
  "INSUFFICIENT_FUNDS",
  "LIMIT_REACHED",
  "ACCOUNT_NOT_USABLE",
  "PROMPT_TIMED_OUT",
  "OPERATOR_UNAVAILABLE",
]);
export type FailureCode = z.infer<typeof failureCodeSchema>;

const orderBaseSchema = z.object({
  id: idSchema,
  /** Null for a guest. */
  userId: z.string().nullable(),
  /** The event's title or the competition's name. */
  title: z.string(),
  coverImageId: z.string().nullable(),
  timeZone: z.string(),
  /** The name of the ticket type or of the contestant. */
  itemName: z.string(),
  /** The number of tickets or votes. */
  quantity: countSchema,
  amountXof: countSchema,
  /** Null for a free order. */
  operator: operatorSchema.nullable(),
  status: orderStatusSchema,
  failureCode: failureCodeSchema.nullable(),
  /** "CANCELLED" on an expired order means that the organizer cancelled during its payment. */
  refundReason: z.enum(["LATE_PAYMENT", "CANCELLED"]).nullable(),
  /** The operator reported a payment that differs from the order; an administrator resolves it. */
  isUnderReview: z.boolean(),
  isPaymentStarted: z.boolean(),
  createdAt: timeSchema,
  expiresAt: timeSchema,
  paidAt: timeSchema.nullable(),
});

export const ticketOrderSchema = orderBaseSchema.extend({
  kind: z.literal("ticket"),
  eventId: idSchema,
  ticketTypeId: idSchema,
  eventStartsAt: timeSchema,
});
export type TicketOrder = z.infer<typeof ticketOrderSchema>;

export const voteOrderSchema = orderBaseSchema.extend({
  kind: z.literal("vote"),
  competitionId: idSchema,
  contestantId: idSchema,
  votePackId: idSchema,
  /** The id of the public vote row, once paid. */
  receiptCode: z.string().nullable(),
});
export type VoteOrder = z.infer<typeof voteOrderSchema>;

/** `orders/{id}`. A guest's order is readable by id, so it holds no name or phone number. */
export const orderSchema = z.discriminatedUnion("kind", [ticketOrderSchema, voteOrderSchema]);
export type Order = z.infer<typeof orderSchema>;
