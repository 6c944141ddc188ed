import type { fr } from "../fr";
import { account, accountErrors } from "./account";
import { checkout, checkoutErrors } from "./checkout";
import { common, commonErrors } from "./common";
import { discovery } from "./discovery";
import { history } from "./history";
import { payment } from "./payment";
import { wallet, walletErrors } from "./wallet";

export const en: typeof fr = {
  account,
  checkout,
  common,
  discovery,
  history,
  payment,
  wallet,
  errors: { ...accountErrors, ...checkoutErrors, ...commonErrors, ...walletErrors },
};
