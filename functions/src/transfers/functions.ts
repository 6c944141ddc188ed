import {
  cancelTransferContract,
  listUnclaimedTransfersContract,
  transferTicketContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { transferTicket } from "./transferTicket";
import { cancelTransfer, listUnclaimedTransfers } from "./unclaimedTransfers";

export function createTransferFunctions(triggers: Triggers) {
  return {
    transferTicket: triggers.createCallable(transferTicketContract, transferTicket),
    listUnclaimedTransfers: triggers.createCallable(
      listUnclaimedTransfersContract,
      listUnclaimedTransfers,
    ),
    cancelTransfer: triggers.createCallable(cancelTransferContract, cancelTransfer),
  };
}
