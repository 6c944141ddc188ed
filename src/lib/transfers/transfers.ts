import {
  cancelTransferContract,
  listTicketsContract,
  listUnclaimedTransfersContract,
  transferTicketContract,
  type Recipient,
  type ResponseOf,
  type Ticket,
} from "@tamani/domain";
import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/contexts/runtime";
import { STORED_MEMBER } from "@/contexts/session";
import { useSettings } from "@/contexts/settings";
import type { DeviceStore } from "@/services/deviceStore";
import { useCallableMutation, useCallablePages } from "../callableHooks";
import { callFunction } from "../callFunction";
import { readWallet, updateWallet } from "../wallet/walletStore";
import { getWalletOwners } from "../wallet/walletTickets";

interface TransferInput {
  ticket: Ticket;
  recipient: Recipient;
}

/** Also called after a failure: the change may have committed although its response was lost. */
function refreshTransferQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [listTicketsContract.name] });
  void queryClient.invalidateQueries({ queryKey: [listUnclaimedTransfersContract.name] });
}

async function removeStoredTicket(deviceStore: DeviceStore, ticket: Ticket): Promise<void> {
  for (const userId of getWalletOwners(deviceStore.get(STORED_MEMBER)?.id ?? null)) {
    const baseline = readWallet(deviceStore, userId);
    await updateWallet(deviceStore, userId, { baseline, removed: [ticket] });
  }
}

export function useTransferTicket() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { locale } = useSettings();
  return useMutation({
    async mutationFn({ ticket, recipient }: TransferInput) {
      await callFunction(runtime, transferTicketContract, {
        ticketId: ticket.id,
        recipient,
        locale,
      });
      // The transfer stands even if this write fails, and the next sync removes the ticket.
      await removeStoredTicket(runtime.deviceStore, ticket).catch(() => {});
    },
    onSettled: () => refreshTransferQueries(queryClient),
  });
}

function selectTransfers({ transfers }: ResponseOf<typeof listUnclaimedTransfersContract>) {
  return transfers;
}

export function useUnclaimedTransfers() {
  return useCallablePages(listUnclaimedTransfersContract, {}, selectTransfers, { staleTime: 0 });
}

export function useCancelTransfer() {
  const queryClient = useQueryClient();
  return useCallableMutation(cancelTransferContract, {
    onSettled: () => refreshTransferQueries(queryClient),
  });
}
