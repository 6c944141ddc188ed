import type { ClaimPurpose } from "@tamani/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getTickets, type TicketDocument } from "./ticketDocument";

const CLAIM_CONDITIONS: Record<ClaimPurpose, (ticket: TicketDocument) => boolean> = {
  // Used and cancelled tickets qualify, because their receipts and refunds follow them.
  recovery: ({ ownerKey, status }) => ownerKey !== null && status !== "transferred",
  transfer: ({ ownerKey, status }) => ownerKey === null && status === "valid",
};

/** Reads the tickets that a code for `phone` would move. A member's ticket never qualifies. */
export async function readClaimableTickets(
  firestore: Firestore,
  transaction: Transaction,
  { phone, purpose }: { phone: string; purpose: ClaimPurpose },
): Promise<TicketDocument[]> {
  const { docs } = await transaction.get(
    getTickets(firestore).where("holderPhone", "==", phone).where("holderUserId", "==", null),
  );
  return docs.map((document) => document.data()).filter(CLAIM_CONDITIONS[purpose]);
}
