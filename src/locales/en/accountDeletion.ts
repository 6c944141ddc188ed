import type * as french from "../fr/accountDeletion";

export const accountDeletion: typeof french.accountDeletion = {
  title: "Delete my account",
  tickets_one: "You will lose {{count, integer}} upcoming ticket",
  tickets_other: "You will lose {{count, integer}} upcoming tickets",
  ticketsMessage:
    "Deleting your account refunds nothing. You can transfer your tickets to a friend first.",
  pendingOrder:
    "A ticket order is waiting for your payment. If it goes through after the deletion, it is refunded to the number that paid.",
  deletedTitle: "What is deleted",
  deleted: {
    profile: "Your name, e-mail and profile",
    tickets: "Your tickets and history",
    favorites: "Your favorites and notifications",
    organizer: "Your drafts and scanner access",
  },
  keptTitle: "What is kept",
  kept: {
    orders: "Your orders and votes, without your name, for accounting.",
    phone: "The number that paid, only for as long as a refund is possible.",
    publications: "Your past events and competitions, without your organizer name.",
  },
  confirmTitle: "Delete this account?",
  confirmMessage: "This cannot be undone, and applies to all your phones.",
  applePrompt: "Apple will ask you to confirm, to remove Tamani’s access.",
  confirm: "Delete permanently",
  keep: "Keep my account",
  unknownOutcome: "The deletion could not be confirmed. Check your connection, then try again.",
  blockedTitle: "Your sales are still open",
  blockedMessage:
    "Your audience is counting on you. To delete your account, cancel the events and competitions below, or wait until they end.",
  saleEnds: {
    event: "Event · ends {{time}}",
    competition: "Competition · ends {{time}}",
  },
  doneTitle: "Account deleted",
  doneMessage: "Thank you for using Tamani. You can still buy and vote as a guest.",
  appleManualRemoval:
    "To finish, remove Tamani from “Sign in with Apple” in your Apple Account settings.",
  goHome: "Back to Home",
  signInTitle: "Sign in first",
  signInMessage: "Sign in to the account that you want to delete.",
};

export const accountDeletionErrors: typeof french.accountDeletionErrors = {
  ACCOUNT_HAS_OPEN_SALES:
    "One of your events or competitions is still on sale. Cancel it, or wait for its end.",
  TICKET_COUNT_CHANGED: "A new ticket has just reached your account. Check before you confirm.",
};
