import type * as french from "../fr/notifications";

export const notifications: typeof french.notifications = {
  title: "Notifications",
  unreadTitle: "Notifications, unread",
  unread: "Unread",
  headlines: {
    reminder_24h: "It’s tomorrow",
    reminder_2h: "Starts in 2 hours",
    ticket_received: "You received a ticket",
    order_paid: "Order confirmed",
    refund_pending: "Refund on its way",
    refund_done: "Refund sent",
    event_changed: "New time or venue",
    event_cancelled: "Event cancelled",
  },
  details: {
    ticket_received: "It’s waiting in your tickets.",
    order_paid: "{{items}} · {{amountXof, amount}}",
    refund_pending: "{{amountXof, amount}} will go back to the account that paid.",
    refund_done: "The money went back to the account that paid.",
    event_cancelled: "Every paid ticket is refunded to its buyer.",
  },
  items: {
    ticket_one: "{{count, integer}} ticket",
    ticket_other: "{{count, integer}} tickets",
    vote_one: "{{count, integer}} vote",
    vote_other: "{{count, integer}} votes",
  },
  age: {
    now: "Just now",
    minutes: "{{count}} min ago",
    hours: "{{count}} h ago",
    days_one: "{{count}} day ago",
    days_other: "{{count}} days ago",
  },
  empty: {
    title: "Nothing new",
    message:
      "Get a ticket or save a favorite, and your reminders and confirmations will show here.",
  },
  guest: {
    title: "Don’t miss a thing",
    message:
      "Sign in to see the tickets you receive, your refunds and changes to your events here.",
    action: "Sign in",
  },
  disabled: {
    title: "Reminders are off",
    message: "You won’t be reminded before your events.",
    action: "Turn on notifications",
  },
  requestable: {
    title: "Be reminded in time",
    message: "Get a reminder 24 hours and 2 hours before your events, even with no network.",
    action: "Allow notifications",
  },
  blocked: {
    title: "Notifications are blocked",
    message: "Allow Tamani in your phone’s settings to get your reminders.",
    action: "Open settings",
  },
};
