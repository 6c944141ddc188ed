import type * as french from "../fr/account";

export const account: typeof french.account = {
  tagline: "Your events, tickets and votes.",
  continueAsGuest: "Continue as guest",
  continueWith: { google: "Continue with Google", apple: "Continue with Apple" },
  guestHint: "You can buy and vote without an account.",
  signIn: {
    action: "Sign in",
    title: "Sign in",
    pending: "Signing in…",
    benefits: {
      tickets: "Tickets and favorites on any phone",
      transfer: "Send a ticket to a friend",
      organizer: "Put your own events on sale",
    },
  },
  sessionLost: {
    title: "Sign in again",
    message: "Your session has expired. Your tickets are still on this phone.",
    toast: "Session expired. Sign in again from Profile.",
    action: "Sign in again",
    later: "Later",
  },
  guestData: {
    title: "Keep your guest data?",
    message:
      "It was saved on this phone without an account. Add it to yours only if it belongs to you.",
    tickets_one: "{{count, integer}} ticket",
    tickets_other: "{{count, integer}} tickets",
    orders_one: "{{count, integer}} purchase",
    orders_other: "{{count, integer}} purchases",
    favorites_one: "{{count, integer}} favorite",
    favorites_other: "{{count, integer}} favorites",
    accept: "Add to my account",
    decline: "Not now",
    moved: "Everything was added to your account.",
  },
  profile: {
    guestTitle: "You are a guest",
    guestMessage: "Sign in to find your tickets on another phone.",
    unnamed: "Add your name",
    providers: { google: "Google account", apple: "Apple account" },
    editName: "Edit my name",
    name: "Name",
    nameHint: "It is suggested for your next tickets.",
    favorites: "My favorites",
    recover: "Recover my tickets",
    recoverHint: "By SMS, with your number",
    help: "Contact support",
    helpMessage: "Hello, I need help with Tamani (version {{version}}).",
    helpUnavailable: "No app on this phone can send the message.",
    deleteAccount: "Delete my account",
    version: "Tamani, version {{version}}",
  },
  settings: {
    title: "Settings",
    language: "Language",
    theme: "Theme",
    themes: { system: "System", light: "Light", dark: "Dark" },
    notifications: "Notifications",
    notificationsHint: "A reminder 24\u00a0h and 2\u00a0h before your events",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your tickets and favorites will be removed from this phone. They stay in your account and return when you sign in.",
    offlineWarning: "Without a network, you cannot sign in again to show a ticket.",
    confirm: "Yes, sign out",
  },
};

export const accountErrors: typeof french.accountErrors = {
  SIGN_IN_FAILED: "Sign-in did not go through. Try again, or continue without signing in.",
  ACCOUNT_DISABLED: "This account is suspended. Contact support from Profile.",
  ACCOUNT_MISMATCH:
    "This phone holds another account’s tickets. Use that account, or sign it out first in Profile.",
  ACCOUNT_USES_OTHER_PROVIDER:
    "This address already has a Tamani account. Sign in the same way as the first time.",
  PLAY_SERVICES_MISSING:
    "Google sign-in needs Google Play services. Update them, or continue as guest.",
};
