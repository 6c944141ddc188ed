import type { Ticket } from "@tamani/domain";
import type { Runtime } from "@/contexts/runtime";
import { readWallet, updateWallet } from "@/lib/wallet/walletStore";

/** Returns a `prepare` step that stores `tickets` for the device's guest, or the member `userId`. */
export function storeTickets(tickets: Ticket[], userId: string | null = null) {
  return ({ deviceStore }: Pick<Runtime, "deviceStore">) =>
    updateWallet(deviceStore, userId, {
      baseline: readWallet(deviceStore, userId),
      saved: tickets,
    });
}
