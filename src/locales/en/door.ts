import type * as french from "../fr/door";

export const door: typeof french.door = {
  title: "Ticket check",
  torchOn: "Turn the torch on",
  torchOff: "Turn the torch off",
  section: { scan: "Scan tickets · {{date}}" },
  signIn: {
    title: "Sign in to scan",
    message: "Use the account that the organizer added to their team.",
    action: "Sign in",
  },
  refused: {
    title: "No access to this scanner",
    message:
      "Your account is not, or no longer, on this event’s team. Ask the organizer to add you.",
    queued_one:
      "{{count, integer}} entry is still on this phone. It will be sent as soon as a team member signs in on it.",
    queued_other:
      "{{count, integer}} entries are still on this phone. They will be sent as soon as a team member signs in on it.",
  },
  noList: {
    title: "List not downloaded",
    message:
      "Open this scanner once with a connection. It downloads the ticket list, and then works offline.",
  },
  camera: {
    allow: "Allow the camera",
    restart: "Restart the camera",
    openSettings: "Open settings",
    unasked: {
      title: "Scan tickets",
      message: "The camera is only used to read QR codes. No picture is kept.",
    },
    denied: {
      title: "Camera not allowed",
      message: "Allow it here or in the settings to read QR codes. Or type the ticket’s code.",
    },
    blocked: {
      title: "Camera blocked",
      message:
        "Allow it for Tamani in the phone’s settings, then come back. Or type the ticket’s code.",
    },
    failed: {
      title: "Camera unavailable",
      message: "Close other apps that are using it. Or type the ticket’s code.",
    },
  },
  result: {
    ready: "Point at the ticket’s QR code",
    checking: "Checking…",
    admitted: "Admitted",
    alreadyUsed: "Already used at {{time}}",
    firstScan: "First scan: {{firstScan}}",
    invalid: "Invalid",
    failed: "Ticket not checked",
    notListed: "This code is not in the list downloaded on {{date}} at {{time}}.",
    reasons: {
      unknown: "This code matches no ticket.",
      otherEvent: "This ticket is for another event.",
      transferred: "This ticket was transferred to someone else.",
      cancelled: "This ticket was cancelled.",
    },
  },
  counters: {
    admitted: "{{admittedCount, integer}} / {{ticketCount, integer}} checked in",
    queued: "{{queuedCount, integer}} to sync",
  },
  list: {
    downloading: "Downloading the list",
    interrupted: "List incomplete",
    progress: "{{rowCount, integer}} / {{soldCount, integer}}",
    ready: "Offline list updated {{age}}",
    offline: "Offline, list updated {{age}}. A ticket let in here can still pass at another gate.",
    cancelled: "Event cancelled: every ticket is refused.",
    ended: "Event ended: checking tickets needs a connection.",
    age: {
      now: "just now",
      minutes: "{{count}}\u00a0min ago",
      hours: "{{count}}\u00a0h ago",
      days_one: "{{count}}\u00a0day ago",
      days_other: "{{count}}\u00a0days ago",
    },
  },
  code: {
    open: "Enter code",
    label: "Ticket code",
    hint: "The 12 characters printed under the QR code.",
    submit: "Check ticket",
  },
  gate: {
    title: "Name this gate",
    rename: "{{gateName}}, rename this gate",
    label: "Gate name",
    hint: "It is recorded with every ticket that this phone scans.",
    example: "Gate A",
  },
  search: {
    open: "Search",
    title: "Find an attendee",
    label: "Name or phone",
    hint: "For someone who cannot show their ticket. Check who they are before you let them in.",
    offline: "Search needs a connection. Scan the QR code or type the ticket’s code.",
    empty: "No ticket found. Try the family name alone, or the whole phone number.",
    more: "Show more",
    admit: "Admit",
    admitHolder: "Admit {{holderName}}",
    usedAt: "In at {{time}}",
  },
  conflicts: {
    explanation:
      "These tickets got in while a gate was offline. Only the first scan of a valid ticket counts.",
    reasons: { duplicate: "Duplicate", transferred: "Transferred", cancelled: "Cancelled" },
    laterScan: "Later scan: {{scan}}",
    scan: "Let in offline: {{scan}}",
    emptyTitle: "No conflicts",
    emptyMessage:
      "If an offline gate lets in a used, transferred or cancelled ticket, it appears here once that gate has synced.",
  },
};

export const doorErrors: typeof french.doorErrors = {
  MALFORMED_ENTRY_CODE: "A ticket code has 12 letters and digits, and no letter\u00a0U.",
  DOOR_LIST_INCOMPLETE: "This phone’s list is incomplete. Reconnect to check this ticket.",
  DOOR_LIST_TOO_LARGE:
    "Above {{maxCount, integer}} tickets, the scanner works only with a connection.",
};
