import type { z } from "zod";
import { DAY_MS, type ErrorCode, type ErrorDetails } from "../common";
import { ticketTypeSchema, type EventSummary } from "../events";
import type { EventForm, TicketTypeForm } from "./eventForm";
import { capacitySchema, eventInputSchema, type EventInput } from "./eventInput";

const MAX_DURATION_MS = 366 * DAY_MS;

/** What sales have fixed about a published ticket type. */
export const ticketTypeStockSchema = ticketTypeSchema.pick({
  id: true,
  name: true,
  allocatedCount: true,
});
export type TicketTypeStock = z.infer<typeof ticketTypeStockSchema>;

interface ValidationContext {
  now: number;
  /** Empty until the event is published. */
  stocks: TicketTypeStock[];
}

export interface EventFormIssue {
  /** The field's name in the form, as "ticketTypes.0.price". */
  field: string;
  code: ErrorCode;
  details?: ErrorDetails;
}

function findScheduleIssues({ startsAt, endsAt }: EventForm, now: number): EventFormIssue[] {
  if (endsAt === null) return [];
  if (endsAt <= now) return [{ field: "endsAt", code: "EVENT_ENDS_IN_PAST" }];
  if (startsAt === null) return [];
  if (endsAt <= startsAt) return [{ field: "endsAt", code: "EVENT_ENDS_BEFORE_START" }];
  return endsAt - startsAt > MAX_DURATION_MS ? [{ field: "endsAt", code: "EVENT_TOO_LONG" }] : [];
}

function getComparableName({ name }: TicketTypeForm): string {
  return name.trim().toLowerCase();
}

function findTicketTypeIssues(form: EventForm, { now, stocks }: ValidationContext) {
  const names = form.ticketTypes.map(getComparableName);
  return form.ticketTypes.flatMap((ticketType, index) => {
    const issues: EventFormIssue[] = [];
    const addIssue = (name: keyof TicketTypeForm, code: ErrorCode, details?: ErrorDetails) =>
      issues.push({ field: `ticketTypes.${index}.${name}`, code, details });
    const { salesEndAt } = ticketType;
    const name = getComparableName(ticketType);
    const capacity = capacitySchema.safeParse(ticketType.capacity).data;
    const stock = stocks.find(({ id }) => id === ticketType.id);

    if (name !== "" && names.indexOf(name) < index) addIssue("name", "DUPLICATE_TICKET_TYPE_NAME");
    if (stock && capacity !== undefined && capacity < stock.allocatedCount)
      addIssue("capacity", "CAPACITY_BELOW_ALLOCATED", { minimum: stock.allocatedCount });
    if (salesEndAt !== null && form.endsAt !== null && salesEndAt > form.endsAt)
      addIssue("salesEndAt", "SALES_END_AFTER_EVENT");
    // On a published ticket type, a past time is how the organizer stops its sales.
    else if (salesEndAt !== null && salesEndAt <= now && !stock)
      addIssue("salesEndAt", "SALES_END_IN_PAST");
    return issues;
  });
}

function findDeletionIssues(form: EventForm, stocks: TicketTypeStock[]): EventFormIssue[] {
  return stocks
    .filter((stock) => stock.allocatedCount > 0)
    .filter((stock) => !form.ticketTypes.some(({ id }) => id === stock.id))
    .map(({ name }) => ({
      field: "ticketTypes",
      code: "TICKET_TYPE_HAS_ORDERS",
      details: { name },
    }));
}

/** Every rule of publishing, for the form and the server. `input` is null if there is an issue. */
export function validateEventForm(
  form: EventForm,
  context: ValidationContext,
): { input: EventInput | null; issues: EventFormIssue[] } {
  const { data, error } = eventInputSchema.safeParse(form);
  const fieldIssues = (error?.issues ?? []).map(({ path, message }) => ({
    field: path.join("."),
    code: message as ErrorCode,
  }));
  const issues = [
    ...fieldIssues,
    ...findScheduleIssues(form, context.now),
    ...findTicketTypeIssues(form, context),
    ...findDeletionIssues(form, context.stocks),
  ];
  return { input: data && issues.length === 0 ? data : null, issues };
}

const SCHEDULE_FIELDS = ["startsAt", "endsAt", "mode", "cityId", "venue", "address"] as const;

/** Holders are told of a change of time or place, and of no other. */
export function hasScheduleChanged(previous: EventSummary, next: EventSummary): boolean {
  return SCHEDULE_FIELDS.some((field) => previous[field] !== next[field]);
}
