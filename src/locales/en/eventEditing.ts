import type * as french from "../fr/eventEditing";

export const eventEditing: typeof french.eventEditing = {};

export const eventEditingErrors: typeof french.eventEditingErrors = {};
