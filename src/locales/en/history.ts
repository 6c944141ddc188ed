import type * as french from "../fr/history";

export const history: typeof french.history = {};
