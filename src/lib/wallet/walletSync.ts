import { listTicketsContract } from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useRuntime, type Runtime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";
import { downloadTickets } from "./downloadTickets";
import { listWalletTickets, readWallet, updateWallet } from "./walletStore";
import { getWalletOwners } from "./walletTickets";

/**
 * Removes tickets only after every owner's list has arrived, the guest's first. A ticket that moved
 * from the guest to the member is therefore stored for the member before the guest's copy goes.
 */
async function syncWallet(runtime: Runtime, memberId: string | null, signal: AbortSignal) {
  const removals = [];
  for (const userId of getWalletOwners(memberId)) {
    const baseline = readWallet(runtime.deviceStore, userId);
    const heldTickets = await downloadTickets(runtime, { userId, signal });
    const heldIds = new Set(heldTickets.map(({ id }) => id));
    const removed = listWalletTickets(baseline).filter(({ id }) => !heldIds.has(id));
    removals.push({ userId, baseline, removed });
  }
  for (const { userId, ...changes } of removals)
    await updateWallet(runtime.deviceStore, userId, changes);
  return { isSynced: true };
}

/**
 * Syncs on mount, on reconnection, on return to the app, on a change of member, and when
 * `[listTicketsContract.name]` is invalidated.
 */
export function useWalletSync() {
  const runtime = useRuntime();
  const memberId = useMemberId();
  return useQuery({
    queryKey: [listTicketsContract.name, memberId],
    queryFn: ({ signal }) => syncWallet(runtime, memberId, signal),
    // An invalidation restarts a running query only if that query already has data.
    initialData: { isSynced: false },
    staleTime: 0,
    gcTime: 0,
  });
}
