import type * as french from "../fr/voting";

export const voting: typeof french.voting = {
  title: "Competition",
  featuredTitle: "Vote now",
  seeAll: "See all competitions",
  notFoundTitle: "Competition not found",
  notFoundMessage: "This link is wrong, or the competition is not published yet.",
  list: {
    title: "Competitions",
    open: {
      label: "Open",
      emptyTitle: "No voting right now",
      emptyMessage: "Competitions that are open for voting will appear here.",
    },
    upcoming: {
      label: "Upcoming",
      emptyTitle: "Nothing announced yet",
      emptyMessage: "Meet the contestants here before voting opens.",
    },
    closed: {
      label: "Closed",
      emptyTitle: "No results yet",
      emptyMessage: "Rankings stay here after voting closes.",
    },
    show: {
      open: "See open competitions",
      upcoming: "See upcoming competitions",
    },
  },
  live: "Live",
  phases: {
    upcoming: "Upcoming",
    open: "Open",
    provisional: "Closed · provisional",
    final: "Final result",
    cancelled: "Cancelled",
  },
  duration: {
    days: "{{major}}\u00a0d\u00a0{{minor}}\u00a0h",
    hours: "{{major}}\u00a0h\u00a0{{minor}}\u00a0min",
    minutes: "{{major}}\u00a0min\u00a0{{minor}}\u00a0s",
  },
  opensIn: "Opens in {{duration}}",
  closesIn: "Closes in {{duration}}",
  closedOn: "Closed on {{date}}",
  voteCount_one: "{{count, integer}} vote",
  voteCount_other: "{{count, integer}} votes",
  voteCount_many: "{{count, integer}} votes",
  wonBy: "Won by {{name}}",
  winner: "Winner",
  ranking: "Ranking",
  rowLabel: "No.\u00a0{{rank}}, {{name}}, {{voteText}}",
  standing: "No.\u00a0{{rank}} · {{voteText}}",
  vote: "Vote",
  voteFor: "Vote for {{name}}",
  closed: "Voting closed",
  notOpen: "Voting opens soon",
  offline: "Voting needs a connection. The ranking shown may have changed.",
  notices: {
    upcoming: {
      title: "Voting has not opened yet",
      message: "Come back on {{date}} at {{time}}. Meanwhile, tap a name to share its link.",
    },
    provisional: {
      title: "Provisional ranking",
      message:
        "Payments started before the end still count. The result will be final at most 24 hours after the end.",
    },
    final: {
      title: "The result is final",
      message: "This ranking will not change.",
    },
    cancelled: {
      title: "Competition cancelled",
      message: "Every vote is refunded to the account that paid for it.",
    },
  },
  about: {
    title: "About",
    organizer: "Organized by",
    start: "Opens",
    end: "Closes",
    openEvent: "See the event",
  },
  share: {
    label: "Share the link of {{name}}",
    message: "Vote for {{name}} in “{{competitionName}}” on Tamani:",
  },
  sheet: {
    title: "Your vote",
    packs: "Number of votes",
    editPayment: "Change",
    pay: "Pay {{amountXof, amount}}",
  },
  pending: {
    note_one: "Your vote counts as soon as it is confirmed.",
    note_other: "Your {{count, integer}} votes count as soon as it is confirmed.",
    lastInstruction: "The new rank appears here",
  },
  counted: {
    title_one: "Vote counted!",
    title_other: "{{count, integer}} votes counted!",
    message: "Thank you for backing {{name}}.",
    rank: "No.\u00a0{{rank}} of {{contestantCount}}",
    verify: "Your receipt code. Check it in the public ledger",
    voteAgain: "Vote again",
    openRanking: "See the ranking",
  },
  ledger: {
    title: "Public vote ledger",
    shortTitle: "Public ledger",
    subtitle: "Check your receipt and the count",
    lookup: {
      title: "Check a receipt",
      label: "Receipt code",
      hint: "It is on your receipt, in Tickets › History.",
      submit: "Check",
      found: "This receipt is in the ledger.",
      notFound: "No vote in this competition has the code {{code}}. Check each character.",
    },
    recount: {
      title: "Recount the votes",
      message: "Adds up the ledger’s rows and compares them with each contestant’s total.",
      start: "Start the recount",
      match: "Every total matches the ledger.",
      mismatch: "A total does not match the ledger. Export the ledger and tell the organizer.",
      line: "Ranking: {{votes, integer}} · Ledger: {{recountedVotes, integer}}",
    },
    rules: {
      title: "The rules",
      paid: "Only paid votes count. Each confirmed payment adds one row to this ledger.",
      ties: "The most votes wins. In a tie, whoever reached that total first ranks higher.",
      end: "A vote ordered before the end counts, even if it is confirmed after. Once the result is final, a late payment is refunded.",
      locked:
        "Once voting opens, the organizer cannot change the contestants, the prices or the end time.",
      privacy: "The ledger holds no voter’s name or phone number.",
    },
    latest: {
      title: "Latest votes",
      refresh: "Refresh the latest votes",
      empty: "Nobody has voted yet. The first vote will appear here.",
    },
    export: {
      title: "Do the count yourself",
      message:
        "The file holds every row, in order. Add up the votes by contestant; in a tie, the one whose last row comes first wins.",
      start: "Export as CSV",
      fileName: "Votes {{name}}",
    },
  },
};

export const votingErrors: typeof french.votingErrors = {
  VOTING_NOT_OPEN: "Voting has not opened yet. Nothing was charged.",
  VOTING_CLOSED: "Voting has closed. Nothing was charged.",
  COMPETITION_CANCELLED: "This competition is cancelled.",
  INVALID_RECEIPT_CODE: "A receipt code has 12 letters and digits, like 7KQ2-M9XD-41TB.",
};
