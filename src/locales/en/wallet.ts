import type * as french from "../fr/wallet";

export const wallet: typeof french.wallet = {};

export const walletErrors: typeof french.walletErrors = {
  INVALID_CLAIM_CODE: "This code is wrong or has expired.",
};
