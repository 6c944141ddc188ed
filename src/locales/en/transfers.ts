import type * as french from "../fr/transfers";

export const transfers: typeof french.transfers = {
  action: "Transfer to a friend",
  title: "Transfer this ticket",
  signInMessage: "Sign in to send this ticket to a friend. It stays on this phone until you do.",
  introduction: "Your friend gets a new QR code, and yours stops working.",
  recipient: "Phone or e-mail",
  recipientHint: "Their mobile number, or the e-mail of their Tamani account.",
  countryHint: "Country of this number: {{country}}.",
  confirmTitle: "Confirm the transfer",
  sendTo: "Send to",
  terms: {
    email: "The ticket goes to their account at once. You cannot take it back.",
    phone: "This number gets a code by SMS. You can cancel until the ticket is claimed.",
  },
  confirm: "Transfer the ticket",
  editRecipient: "Change recipient",
  offline: "A transfer needs a connection. Your ticket is still available.",
  unknownOutcome:
    "No answer came back, so the ticket may have been sent. Try again: it will not be sent twice.",
  doneTitle: "Ticket transferred",
  doneMessages: {
    email: "It is now in the account of {{recipient}}. Your old QR code no longer works.",
    phone:
      "{{recipient}} gets a code by SMS to claim it in Tamani. Your old QR code no longer works.",
  },
  list: {
    title: "Pending transfers",
    introduction: "No SMS? Your friend can ask for a new code in Tickets › Receive a ticket.",
    emptyTitle: "No pending transfers",
    emptyMessage: "A ticket that you send to a number stays here until your friend claims it.",
    guestTitle: "Sign in first",
    guestMessage: "Your transfers belong to your account.",
    sentOn: "Sent {{time}}",
    unclaimed: "Pending",
    cancel: "Cancel the transfer",
    cancelLabel: "Cancel the transfer to {{phone}}",
    cancelTitle: "Cancel this transfer?",
    cancelMessage:
      "{{phone}} will no longer be able to claim this ticket. It comes back to you with a new QR code.",
    cancelConfirm: "Take my ticket back",
    keep: "Keep the transfer",
    cancelled: "Transfer cancelled. The ticket is returning to your tickets.",
  },
};

export const transfersErrors: typeof french.transfersErrors = {
  INVALID_RECIPIENT: "Enter a mobile number or a complete e-mail address.",
  RECIPIENT_NOT_FOUND:
    "No Tamani account uses this e-mail. Check it, or enter a phone number instead.",
  RECIPIENT_IS_SENDER: "That is your own address. Enter your friend’s.",
  TICKET_ALREADY_USED: "This ticket has already been scanned at the door.",
  TRANSFER_PERIOD_ENDED: "The event has started, so this ticket can no longer be transferred.",
  TRANSFER_ALREADY_CLAIMED: "Your friend has already claimed this ticket. The transfer is final.",
  TOO_MANY_TRANSFERS: "Too many transfers in a short time. Try again in an hour.",
  TOO_MANY_TRANSFER_SMS:
    "Too many texts were sent. Try again later, or enter the e-mail of their Tamani account.",
};
