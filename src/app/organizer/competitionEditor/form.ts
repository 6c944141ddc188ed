import {
  getLockedFields,
  MIN_CONTESTANT_COUNT,
  TIME_ZONES,
  validateCompetitionForm,
  type CompetitionForm,
} from "@tamani/domain";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { randomUUID } from "expo-crypto";
import type { TFunction } from "i18next";
import { useEffect } from "react";
import type { FieldErrors, UseFormReturn } from "react-hook-form";
import { useEditorForm } from "@/lib/editorForm";

const FIELD_NAMES = ["name", "description", "startsAt", "endsAt"] as const;

export function createEmptyContestant() {
  return { id: randomUUID(), name: "", photoImageId: null };
}

export function createEmptyVotePack() {
  return { id: randomUUID(), votes: "", price: "" };
}

export function createEmptyForm(): CompetitionForm {
  return {
    coverImageId: null,
    name: "",
    description: "",
    eventId: null,
    timeZone: TIME_ZONES.CI,
    startsAt: null,
    endsAt: null,
    contestants: Array.from({ length: MIN_CONTESTANT_COUNT }, createEmptyContestant),
    votePacks: [createEmptyVotePack()],
  };
}

function findIssues(values: CompetitionForm) {
  return validateCompetitionForm(values, Date.now()).issues;
}

export function useCompetitionForm(storedForm: CompetitionForm, isLocked: boolean) {
  const form = useEditorForm<CompetitionForm>(storedForm, findIssues);
  const { getValues, reset } = form;

  // Voting can open while the form is on screen. Only the changes that it forbids are dropped.
  useEffect(() => {
    if (isLocked)
      reset({ ...getValues(), ...getLockedFields(storedForm) }, { keepDefaultValues: true });
  }, [getValues, isLocked, reset, storedForm]);

  return form;
}

/** Keeps the times as they read on the screen. */
export function changeTimeZone(form: UseFormReturn<CompetitionForm>, timeZone: string): void {
  const shiftMs = getTimezoneOffset(form.getValues("timeZone")) - getTimezoneOffset(timeZone);
  for (const name of ["startsAt", "endsAt"] as const) {
    const time = form.getValues(name);
    if (time !== null) form.setValue(name, time + shiftMs, { shouldDirty: true });
  }
  form.setValue("timeZone", timeZone, { shouldDirty: true });
}

/** Returns the labels in the order of the form. */
export function getInvalidFieldLabels(
  t: TFunction,
  errors: FieldErrors<CompetitionForm>,
  { contestants, votePacks }: CompetitionForm,
): string[] {
  const labels = [
    ...FIELD_NAMES.map((name) => errors[name] && t(`competitionEditing.fields.${name}`)),
    contestants.length < MIN_CONTESTANT_COUNT &&
      errors.contestants &&
      t("competitionEditing.sections.contestants"),
    ...contestants.map(
      (_, index) =>
        errors.contestants?.[index] &&
        t("competitionEditing.contestant.name", { number: index + 1 }),
    ),
    votePacks.length === 0 && errors.votePacks && t("competitionEditing.sections.votePacks"),
    ...votePacks.flatMap((_, index) =>
      (["votes", "price"] as const).map(
        (name) =>
          errors.votePacks?.[index]?.[name] &&
          t(`competitionEditing.votePack.${name}Label`, { number: index + 1 }),
      ),
    ),
  ];
  return labels.filter((label) => typeof label === "string");
}
