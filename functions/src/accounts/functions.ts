import {
  countGuestPurchasesContract,
  moveGuestPurchasesContract,
  registerMemberContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { countGuestPurchases, moveGuestPurchases } from "./guestPurchases";
import { registerMember } from "./registerMember";

export function createAccountFunctions(triggers: Triggers) {
  return {
    registerMember: triggers.createCallable(registerMemberContract, registerMember),
    countGuestPurchases: triggers.createCallable(countGuestPurchasesContract, countGuestPurchases),
    moveGuestPurchases: triggers.createCallable(moveGuestPurchasesContract, moveGuestPurchases),
  };
}
