import type { EventNotification, Notification, OrderNotification } from "@tamani/domain";
import type { PushMessage, Subject } from "@/services/push";
import { formatZonedTime } from "../wallet/zonedTime";
import type { Localization } from "./localization";

export interface NotificationContent {
  headline: string;
  /** The event's title or the competition's name. */
  title: string;
  detail: string;
  subject: Subject;
}

export function formatSchedule(
  { t, locale }: Localization,
  {
    startsAt,
    timeZone,
    venue,
    address,
  }: Pick<EventNotification, "startsAt" | "timeZone" | "venue" | "address">,
): string {
  const time = formatZonedTime(startsAt, timeZone, "shortDateTime", locale);
  return `${time}\n${venue === null ? t("common.online") : `${venue}, ${address}`}`;
}

function formatPurchase(
  { t }: Localization,
  { orderKind, quantity, amountXof }: OrderNotification,
) {
  const items = t(`notifications.items.${orderKind}`, { count: quantity });
  return amountXof === 0 ? items : t("notifications.details.order_paid", { items, amountXof });
}

function formatDetail(localization: Localization, notification: Notification): string {
  switch (notification.kind) {
    case "reminder_24h":
    case "reminder_2h":
    case "event_changed":
      return formatSchedule(localization, notification);
    case "order_paid":
      return formatPurchase(localization, notification);
    case "refund_pending":
      return localization.t("notifications.details.refund_pending", {
        amountXof: notification.amountXof,
      });
    default:
      return localization.t(`notifications.details.${notification.kind}`);
  }
}

function getSubject(notification: Notification): Subject {
  if ("ticketId" in notification) return { type: "ticket", id: notification.ticketId };
  if ("orderId" in notification) return { type: "order", id: notification.orderId };
  return { type: "event", id: notification.eventId };
}

export function createContent(
  localization: Localization,
  notification: Notification,
): NotificationContent {
  return {
    headline: localization.t(`notifications.headlines.${notification.kind}`),
    title: notification.title,
    detail: formatDetail(localization, notification),
    subject: getSubject(notification),
  };
}

export function createPushMessage(
  id: string,
  { headline, title, detail, subject }: NotificationContent,
): PushMessage {
  return { id, title: headline, body: `${title}\n${detail}`, subject };
}
