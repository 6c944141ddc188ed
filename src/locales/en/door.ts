import type * as french from "../fr/door";

export const door: typeof french.door = {};

export const doorErrors: typeof french.doorErrors = {};
