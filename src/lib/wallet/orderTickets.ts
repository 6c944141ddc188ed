import { DomainError, getErrorCode, listTicketsContract, SECOND_MS } from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useRuntime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";
import { downloadTickets } from "./downloadTickets";
import { getWalletOwners, useWalletTickets } from "./walletTickets";

const RETRY_DELAY_MS = 3 * SECOND_MS;

/**
 * Downloads the tickets of a paid order. `data` is defined once they are on disk, and is never
 * empty. It retries for as long as the network fails. `error` is "STORAGE_FAILED" on a full
 * device, or "NOT_FOUND" when the caller holds none of the tickets.
 */
export function useOrderTickets(orderId: string) {
  const runtime = useRuntime();
  const memberId = useMemberId();
  const walletTickets = useWalletTickets();

  async function downloadOrderTickets(signal: AbortSignal) {
    // A buyer who signed in during the payment still owns the order as the device's guest.
    for (const userId of getWalletOwners(memberId).reverse()) {
      const tickets = await downloadTickets(runtime, { userId, orderId, signal });
      if (tickets.length > 0) return tickets.length;
    }
    throw new DomainError("NOT_FOUND", { collection: "tickets" });
  }

  const query = useQuery({
    queryKey: [listTicketsContract.name, { orderId }, memberId],
    queryFn: ({ signal }) => downloadOrderTickets(signal),
    retry: (_failureCount, error) => getErrorCode(error) === "NETWORK",
    retryDelay: RETRY_DELAY_MS,
    gcTime: 0,
  });
  const data = useMemo(() => {
    const tickets = walletTickets.filter((ticket) => ticket.orderId === orderId);
    return tickets.length > 0 ? tickets : undefined;
  }, [orderId, walletTickets]);
  return { ...query, data };
}
