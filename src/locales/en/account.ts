import type * as french from "../fr/account";

export const account: typeof french.account = {};

export const accountErrors: typeof french.accountErrors = { SIGN_IN_FAILED: "Sign-in failed." };
