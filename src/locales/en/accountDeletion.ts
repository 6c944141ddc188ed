import type * as french from "../fr/accountDeletion";

export const accountDeletion: typeof french.accountDeletion = {};

export const accountDeletionErrors: typeof french.accountDeletionErrors = {};
