import type * as french from "../fr/competitionEditing";

export const competitionEditing: typeof french.competitionEditing = {};

export const competitionEditingErrors: typeof french.competitionEditingErrors = {};
