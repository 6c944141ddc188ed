import type { EventEditingErrorCode } from "@tamani/domain";

export const eventEditing = {};

export const eventEditingErrors: Record<EventEditingErrorCode, string> = {};
