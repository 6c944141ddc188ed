import type * as french from "../fr/voting";

export const voting: typeof french.voting = {};

export const votingErrors: typeof french.votingErrors = {};
