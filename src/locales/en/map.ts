import type * as french from "../fr/map";

export const map: typeof french.map = {};
