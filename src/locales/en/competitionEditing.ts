import type * as french from "../fr/competitionEditing";

export const competitionEditing: typeof french.competitionEditing = {
  titles: {
    new: "New competition",
    draft: "Draft",
    published: "Edit competition",
  },
  sections: {
    schedule: "Voting period",
    contestants: "Contestants",
    votePacks: "Vote packs",
  },
  fields: {
    name: "Competition name",
    description: "Description",
    eventId: "Linked event (optional)",
    timeZone: "Time zone",
    startsAt: "Opens",
    endsAt: "Closes",
  },
  placeholders: {
    name: "Golden Voice, best artist…",
    description: "The theme, the prize, the rules…",
  },
  linkedEvent: {
    hint: "The votes also appear in its statistics.",
    none: "No event",
    title: "Linked event",
    emptyTitle: "No published event",
    emptyMessage: "Publish an event first. You can then link it to this competition.",
  },
  contestant: {
    name: "Contestant {{number}} name",
    photo: "Contestant {{number}} photo",
    add: "Add a contestant",
    remove: "Remove contestant {{number}}",
  },
  votePack: {
    hint: "Voters choose a pack and pay by mobile money.",
    votes: "Votes",
    price: "Price (F\u00a0CFA)",
    votesLabel: "Pack {{number}} votes",
    priceLabel: "Pack {{number}} price",
    add: "Add a pack",
    remove: "Remove pack {{number}}",
  },
  lock: {
    hint: "The times, contestants and packs lock one minute before voting opens.",
    immediate:
      "Voting will open as soon as you publish. The times, contestants and packs can’t change after that.",
    title: "The voting rules are locked",
    message:
      "To keep the result fair, the times, contestants and packs can’t change once voting opens. You can still edit the overview.",
    label: "Locked",
  },
  toasts: { published: "Your competition is published" },
  notEditable: "This competition can’t be edited",
  notOrganizer: "Turn on the organizer space in your profile to create a competition.",
  dashboard: {
    create: "Create a competition",
    untitled: "Untitled competition",
    emptyTitle: "Your first competition",
    emptyMessage: "Introduce your contestants and let the public decide, by mobile money.",
    opensOn: "Opens {{time}}",
    closesOn: "Closes {{time}}",
  },
  workspace: {
    edit: "Edit competition",
    byDay: "Votes per day",
    byContestant: "Revenue by contestant",
    emptyTitle: "No votes",
    emptyMessage:
      "Share each contestant’s link from the public page. Charts appear with the first vote.",
    closedEmptyMessage: "Voting has closed, and no payment was confirmed.",
    unavailableTitle: "Competition unavailable",
    unavailableMessage: "This competition doesn’t exist, or another account organizes it.",
  },
  cancel: {
    open: "Cancel competition",
    title: "Cancel this competition?",
    message:
      "Voting stops at once, there will be no winner and every payment is refunded. This can’t be undone.",
    orders: "Paid orders",
    pending_one:
      "{{count, integer}} more payment is in progress. If it succeeds, it will be refunded too.",
    pending_other:
      "{{count, integer}} more payments are in progress. Any that succeed will be refunded too.",
    keep: "Keep the competition",
    running: "Voting has stopped and we are starting the refunds. You can leave this screen.",
    done: "Voting has stopped. Each payment will be refunded to the account that paid.",
  },
};

export const competitionEditingErrors: typeof french.competitionEditingErrors = {
  VOTING_ENDS_IN_PAST: "The closing time has already passed.",
  VOTING_ENDS_BEFORE_START: "Voting must close after it opens.",
  VOTING_TOO_LONG: "Voting can’t last more than a year.",
  TOO_FEW_CONTESTANTS: "Add at least two contestants.",
  DUPLICATE_CONTESTANT_NAME: "Another contestant already has this name.",
  NO_VOTE_PACK: "Add at least one vote pack.",
  INVALID_PACK_VOTES: "Enter a whole number from 1 to 10,000.",
  DUPLICATE_PACK_VOTES: "Another pack already has this number of votes.",
  FREE_VOTE_PACK: "A pack can’t be free.",
  INVALID_LINKED_EVENT: "The linked event must be one of your published events.",
  TOO_MANY_COMPETITION_DRAFTS:
    "You already have {{maximum}} competition drafts. Publish or delete one.",
  COMPETITION_ALREADY_PUBLISHED:
    "This competition is already published. Tap Publish to save your changes.",
  COMPETITION_LOCKED: "Nothing was saved: the times, contestants and packs are now locked.",
  COMPETITION_ALREADY_ENDED: "This competition has ended.",
};
