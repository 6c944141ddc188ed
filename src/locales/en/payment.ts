import type * as french from "../fr/payment";

export const payment: typeof french.payment = {};
