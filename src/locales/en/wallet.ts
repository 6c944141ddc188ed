import type * as french from "../fr/wallet";

export const wallet: typeof french.wallet = {
  title: "My tickets",
  sections: { upcoming: "Upcoming", past: "Past", history: "History" },
  empty: {
    upcoming: {
      title: "No upcoming tickets",
      message: "Your tickets appear here as soon as you pay, and stay available offline.",
    },
    past: {
      title: "No past events yet",
      message: "Your tickets move here once the event is over.",
    },
  },
  findEvent: "Find an event",
  addTickets: "Add tickets",
  recover: "Recover my tickets by SMS",
  recoverHint: "Bought without an account, on another phone",
  receive: "Receive a ticket",
  receiveHint: "Someone transferred it to your number",
  syncFailed: "This list could not be updated. Your saved tickets are still available.",
  ticketCount_one: "{{count}} ticket",
  ticketCount_other: "{{count}} tickets",
  statuses: {
    valid: "Valid",
    used: "Used",
    cancelled: "Cancelled",
    transferred: "Transferred",
    ended: "Ended",
  },
  ticket: {
    title: "Ticket",
    position: "Ticket {{number}} of {{total}}",
    previous: "Previous ticket",
    next: "Next ticket",
    holder: "Holder",
    type: "Ticket",
    entryCode: "Entry code",
    enlarge: "Enlarge the QR code",
    qrCode: "Ticket QR code",
    showAtDoor: "Show this code at the entrance.",
    availableOffline: "Available offline",
    usedTitle: "Already scanned",
    usedMessage: "Entry recorded on {{time}}.",
    cancelledTitle: "Ticket cancelled",
    cancelledMessage:
      "It no longer gives access to the event. Any refund shows in the buyer’s history.",
    joinOnline: "Join online",
    sharePdf: "Share as PDF",
    shareFailed: "The PDF could not be created. Try again.",
    pdfNote:
      "This ticket admits one person, once. Do not post it: the first person to show it gets in.",
    notFoundTitle: "Ticket not found",
    notFoundMessage:
      "It may have been transferred, or bought on another phone or with another account.",
  },
  claim: {
    recovery: {
      title: "Recover my tickets",
      heading: "New phone?",
      message:
        "Enter the number you gave when you bought. An SMS code lets you bring your tickets here.",
    },
    transfer: {
      title: "Receive a ticket",
      heading: "Been sent a ticket?",
      message: "Enter the number that received the SMS from Tamani.",
    },
    phone: "Phone number",
    memberTitle: "Bought with an account?",
    memberHint: "Sign in to get those tickets back.",
    sendCode: "Send me a code",
    haveCode: "I already have a code",
    codeHeading: "Enter the code",
    codeMessage: "If there are tickets for {{phone}}, that number gets a code by SMS.",
    code: "8-digit code",
    codeHint: "Only the latest code works.",
    submit: "Get my tickets",
    resend: "Send a new code",
    resendIn: "Send a new code in {{seconds}}\u00a0s",
    resent: "New code requested",
    changePhone: "Change number",
    successTitle_one: "{{count}} ticket added",
    successTitle_other: "{{count}} tickets added",
    successMessage: "Your ticket list is being updated on this phone.",
    noneTitle: "No tickets to add",
    noneMessage: "The transfer was cancelled, or the tickets now belong to an account.",
  },
};

export const walletErrors: typeof french.walletErrors = {
  INVALID_CLAIM_CODE: "This code is wrong or has expired. After 5 tries, ask for a new one.",
  MALFORMED_CLAIM_CODE: "Enter the 8 digits of the code from the SMS.",
  TOO_MANY_CLAIM_CODES: "Too many codes requested. Use the latest one, or try again later.",
  TICKET_NOT_HELD: "This ticket was transferred or cancelled.",
};
