import { z } from "zod";
import { countSchema, idSchema, timeSchema } from "../common";

const notificationBaseSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** The event's title or the competition's name. */
  title: z.string(),
  createdAt: timeSchema,
});

const eventNotificationSchema = notificationBaseSchema.extend({
  kind: z.enum(["reminder_24h", "reminder_2h", "event_changed", "event_cancelled"]),
  eventId: idSchema,
  startsAt: timeSchema,
  timeZone: z.string(),
  /** The venue and its address are null for an online event. */
  venue: z.string().nullable(),
  address: z.string().nullable(),
});
export type EventNotification = z.infer<typeof eventNotificationSchema>;

const ticketNotificationSchema = notificationBaseSchema.extend({
  kind: z.literal("ticket_received"),
  ticketId: idSchema,
});

const orderNotificationSchema = notificationBaseSchema.extend({
  kind: z.enum(["order_paid", "refund_pending", "refund_done"]),
  orderId: idSchema,
  orderKind: z.enum(["ticket", "vote"]),
  /** The number of tickets or votes. */
  quantity: countSchema,
  amountXof: countSchema,
});
export type OrderNotification = z.infer<typeof orderNotificationSchema>;

/**
 * `notifications/{id}`. It holds facts and no sentence, so the app words it in the member's
 * current language. It never holds a person's name or phone number.
 */
export const notificationSchema = z.discriminatedUnion("kind", [
  eventNotificationSchema,
  ticketNotificationSchema,
  orderNotificationSchema,
]);
export type Notification = z.infer<typeof notificationSchema>;
