import { listTicketsContract, type Ticket } from "@tamani/domain";
import type { Runtime } from "@/contexts/runtime";
import { callFunction } from "../callFunction";
import { readWallet, updateWallet } from "./walletStore";

interface DownloadOptions {
  /** The member, or null for the device's guest. */
  userId: string | null;
  orderId?: string;
  signal: AbortSignal;
}

/** Stores each page as it arrives, so that an interrupted download keeps what it received. */
export async function downloadTickets(
  runtime: Runtime,
  { userId, orderId, signal }: DownloadOptions,
): Promise<Ticket[]> {
  const tickets: Ticket[] = [];
  let cursor: string | null = null;
  do {
    const baseline = readWallet(runtime.deviceStore, userId);
    // The SDK would encode an undefined `orderId` as null.
    const request: { cursor: string | null } = { cursor, ...(orderId && { orderId }) };
    const page = await callFunction(runtime, listTicketsContract, request, { userId });
    if (signal.aborted) throw new Error("The ticket download was superseded");
    await updateWallet(runtime.deviceStore, userId, { baseline, saved: page.tickets });
    tickets.push(...page.tickets);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return tickets;
}
