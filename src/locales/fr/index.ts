import type { ErrorCode } from "@tamani/domain";
import { account, accountErrors } from "./account";
import { checkout, checkoutErrors } from "./checkout";
import { common, commonErrors } from "./common";
import { discovery } from "./discovery";
import { history } from "./history";
import { payment } from "./payment";
import { wallet, walletErrors } from "./wallet";

export const fr = {
  account,
  checkout,
  common,
  discovery,
  history,
  payment,
  wallet,
  errors: {
    ...accountErrors,
    ...checkoutErrors,
    ...commonErrors,
    ...walletErrors,
  } satisfies Record<ErrorCode, string>,
};
