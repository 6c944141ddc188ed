import type { WorkspaceErrorCode } from "@tamani/domain";

export const workspace = {};

export const workspaceErrors: Record<WorkspaceErrorCode, string> = {};
