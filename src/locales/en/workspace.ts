import type * as french from "../fr/workspace";

export const workspace: typeof french.workspace = {};

export const workspaceErrors: typeof french.workspaceErrors = {};
