import type { EventForm } from "@tamani/domain";
import type { TFunction } from "i18next";
import type { FieldErrors } from "react-hook-form";

const EVENT_FIELD_NAMES = [
  "title",
  "category",
  "description",
  "cityId",
  "venue",
  "address",
  "position",
  "onlineUrl",
  "startsAt",
  "endsAt",
] as const;
const TICKET_TYPE_FIELD_NAMES = ["name", "price", "capacity", "salesEndAt"] as const;

/** Returns the labels in the order of the form. */
export function getInvalidFieldLabels(
  t: TFunction,
  errors: FieldErrors<EventForm>,
  ticketTypeCount: number,
): string[] {
  const eventLabels = EVENT_FIELD_NAMES.filter((name) => errors[name]).map((name) =>
    t(`eventEditing.fields.${name}`),
  );
  const hasListError = errors.ticketTypes?.root ?? errors.ticketTypes?.message;
  const listLabels = hasListError ? [t("eventEditing.sections.tickets")] : [];
  const ticketTypeLabels = Array.from({ length: ticketTypeCount }, (_, index) =>
    TICKET_TYPE_FIELD_NAMES.filter((name) => errors.ticketTypes?.[index]?.[name]).map((name) => {
      const label = t(`eventEditing.ticketType.${name}`);
      return ticketTypeCount > 1 ? `${label} (${index + 1})` : label;
    }),
  );
  return [...eventLabels, ...listLabels, ...ticketTypeLabels.flat()];
}
