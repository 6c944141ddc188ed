export type EventEditingErrorCode = never;
