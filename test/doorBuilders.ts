import {
  createCodeDigest,
  createEntryCode,
  createQrPayload,
  encodeDoorRow,
  type DoorTicket,
  type Ticket,
} from "@tamani/domain";

export function buildDoorTicket(ticket: Ticket, overrides: Partial<DoorTicket> = {}): DoorTicket {
  const { id, qrSecret, status, holderName, ticketTypeName, usedAt } = ticket;
  return {
    qrDigest: createCodeDigest(createQrPayload(id, qrSecret)),
    entryCodeDigest: createCodeDigest(createEntryCode(id, qrSecret)),
    status,
    holderName,
    ticketTypeName,
    usedAt,
    gateName: null,
    ...overrides,
  };
}

/** Builds an answer of `getDoorList`. */
export function buildListPage(tickets: Ticket[], cursor = "end", isLastPage = true) {
  const labels: string[] = [];
  const rows = tickets.map((ticket) => encodeDoorRow(buildDoorTicket(ticket), labels));
  return { rows, labels, cursor, isLastPage };
}
