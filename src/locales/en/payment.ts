import type * as french from "../fr/payment";

export const payment: typeof french.payment = {
  title: "Payment",
  remaining: "left",
  toPhone: "to {{phone}}",
  toPayer: "to the number you gave",
  phases: {
    starting: {
      title: "Contacting {{operator}}",
      message: "We’re preparing your payment of <strong>{{amount}}</strong>.",
    },
    unstarted: {
      title: "Payment not started",
      message:
        "Nothing was charged. Pay <strong>{{amount}}</strong> with {{operator}}, or let the order expire.",
    },
    prompt: {
      title: "Approve on your phone",
      message: "{{operator}} sent a request for <strong>{{amount}}</strong> {{recipient}}.",
    },
    page: {
      title: "Pay with {{operator}}",
      message: "Pay <strong>{{amount}}</strong> with {{operator}}, then come back here.",
    },
  },
  instructions: {
    wave: {
      first: "Open the payment in Wave",
      second: "Check the amount and confirm",
    },
    mtn: {
      first: "Open the MTN MoMo request",
      second: "Enter your PIN",
    },
    orange: {
      first: "Get a payment code from the Orange Money menu",
      second: "Enter your number and that code on Orange’s page",
    },
    moov: {
      first: "Wait for the Moov Money message on screen",
      second: "Reply with your PIN",
    },
  },
  noPrompt: "Nothing received? Look for the pending request in the {{operator}} menu.",
  reserved_one: "Your ticket is reserved.",
  reserved_other: "Your {{count}}\u00a0tickets are reserved.",
  ticketsAppear_one: "Your ticket appears here",
  ticketsAppear_other: "Your tickets appear here",
  payNow: "Pay now",
  openPage: "Open {{operator}}",
  pageNotReady: "{{operator}} hasn’t provided the payment link yet. Try again in a moment.",
  alreadyPaid: "I already paid",
  notConfirmed: "The operator hasn’t confirmed yet. Don’t pay a second time.",
  offline:
    "An approved payment counts even while you’re offline. The result will show when you reconnect.",
  savingTitle_one: "Your ticket is on its way",
  savingTitle_other: "Your tickets are on their way",
  savingMessage:
    "Order confirmed. We’re saving it on this phone, so that you can get in without a network.",
  savingOffline: "The download will resume when you reconnect.",
  ticketsReady_one: "Confirmed! Your ticket is ready.",
  ticketsReady_other: "Confirmed! Your {{count}} tickets are ready.",
  confirmedTitle: "Order confirmed",
  ticketsMoved: "Its tickets were transferred, or recovered on another phone.",
  outcomes: {
    DECLINED: {
      title: "Payment declined",
      message: "The {{operator}} payment wasn’t approved. Nothing was charged.",
    },
    INSUFFICIENT_FUNDS: {
      title: "Insufficient funds",
      message:
        "The {{operator}} account needs {{amount}}. Top it up, then try again. Nothing was charged.",
    },
    LIMIT_REACHED: {
      title: "Limit reached",
      message:
        "This payment is over the {{operator}} account’s limit. Use another account. Nothing was charged.",
    },
    ACCOUNT_NOT_USABLE: {
      title: "Account can’t be used",
      message:
        "This number has no active {{operator}} account. Check the number and the operator. Nothing was charged.",
    },
    PROMPT_TIMED_OUT: {
      title: "Request not answered",
      message: "The {{operator}} request wasn’t approved in time. Nothing was charged.",
    },
    OPERATOR_UNAVAILABLE: {
      title: "{{operator}} is unavailable",
      message: "Try again in a moment, or choose another operator. Nothing was charged.",
    },
    EXPIRED: {
      title: "Order expired",
      message: "No payment was confirmed in time.",
    },
    CANCELLED_DURING_PAYMENT: {
      title: "Order cancelled",
      message:
        "The organizer cancelled. If your {{operator}} account is debited, {{amount}} will go back to it.",
    },
    UNDER_REVIEW: {
      title: "Payment under review",
      message:
        "{{operator}} reported a payment that differs from your order. Our team is checking it: don’t pay a second time.",
    },
    REFUND_LATE_PAYMENT: {
      title: "Refund in progress",
      message:
        "The payment arrived too late for this order. {{amount}} will go back to the {{operator}} account that paid.",
    },
    REFUND_CANCELLED: {
      title: "Refund in progress",
      message:
        "The organizer cancelled. {{amount}} will go back to the {{operator}} account that paid.",
    },
    REFUNDED: {
      title: "Order refunded",
      message: "{{amount}} went back to the {{operator}} account that paid.",
    },
    CANCELLED: {
      title: "Order cancelled",
      message: "The organizer cancelled. You hadn’t paid anything.",
    },
  },
  latePayment: "Already charged? Don’t pay again: you’ll get your order or a refund.",
  editOrder: "Change the order",
  openReceipt: "View the receipt",
  unknownTitle: "Order not found",
  unknownMessage: "Open it with the phone or the account that placed it.",
};
