import {
  countGuestPurchasesContract,
  listOrdersContract,
  listTicketsContract,
  moveGuestPurchasesContract,
  type GuestPurchases,
} from "@tamani/domain";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/contexts/runtime";
import { getOwnerKeyPrefix } from "@/contexts/session";
import { useCallableQuery } from "../callableHooks";
import { callFunction } from "../callFunction";
import { moveGuestFavorites, useGuestFavorites } from "../favorites/favorites";
import { moveGuestAttempts } from "../orders/attempts";

export interface GuestData extends GuestPurchases {
  favoriteCount: number;
}

const AFFECTED_CONTRACTS = [listTicketsContract, listOrdersContract, countGuestPurchasesContract];

export function useGuestPurchases() {
  // Always stale, because the guest may have bought more since this member last signed in.
  return useCallableQuery(countGuestPurchasesContract, {}, { staleTime: 0 });
}

/** Returns what the device holds for its guest, or null if there is nothing or it is not known yet. */
export function useGuestData(purchases: GuestPurchases | undefined): GuestData | null {
  const favoriteCount = useGuestFavorites().length;
  if (!purchases) return null;
  const totalCount = purchases.ticketCount + purchases.orderCount + favoriteCount;
  return totalCount > 0 ? { ...purchases, favoriteCount } : null;
}

export function useMoveGuestData(onMoved: () => void) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(userId: string) {
      await callFunction(runtime, moveGuestPurchasesContract, {}, { userId });
      // Otherwise the moved orders would show offline after the member signs out.
      await runtime.deviceStore.removeAll(`${getOwnerKeyPrefix(null)}history`);
      await moveGuestAttempts(runtime.deviceStore, userId);
      await moveGuestFavorites(runtime, userId);
    },
    onSuccess: onMoved,
    // A failed move may have moved a part.
    onSettled() {
      for (const { name } of AFFECTED_CONTRACTS)
        void queryClient.invalidateQueries({ queryKey: [name] });
    },
  });
}
