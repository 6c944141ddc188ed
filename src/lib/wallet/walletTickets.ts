import type { Ticket } from "@tamani/domain";
import { useMemo, useSyncExternalStore } from "react";
import { useRuntime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";
import type { DeviceStore } from "@/services/deviceStore";
import { listWalletTickets, readWallet, type WalletSnapshot } from "./walletStore";

/** The owners whose tickets this device shows: its guest, then the member who is signed in. */
export function getWalletOwners(memberId: string | null): (string | null)[] {
  return memberId === null ? [null] : [null, memberId];
}

/** The reader returns the same array until a shard changes, as `useSyncExternalStore` requires. */
function createTicketReader(deviceStore: DeviceStore, memberId: string | null) {
  let lastShards: WalletSnapshot = [];
  let tickets: Ticket[] = [];
  return function readTickets(): Ticket[] {
    const shards = getWalletOwners(memberId).flatMap((userId) => readWallet(deviceStore, userId));
    if (shards.some((shard, index) => shard !== lastShards[index])) {
      lastShards = shards;
      tickets = listWalletTickets(shards);
    }
    return tickets;
  };
}

/** Returns the tickets stored on the device, oldest first, without the network or Auth. */
export function useWalletTickets(): Ticket[] {
  const { deviceStore } = useRuntime();
  const memberId = useMemberId();
  const readTickets = useMemo(
    () => createTicketReader(deviceStore, memberId),
    [deviceStore, memberId],
  );
  return useSyncExternalStore(deviceStore.subscribe, readTickets);
}
