import type * as french from "../fr/transfers";

export const transfers: typeof french.transfers = {};

export const transfersErrors: typeof french.transfersErrors = {};
