import {
  DomainError,
  getEventPosition,
  getEventStatus,
  type Event,
  type EventForm,
  type getEventFormContract,
  type TicketType,
} from "@tamani/domain";
import { getEventSecrets } from "../events/collections";
import { requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { readEventState } from "./eventState";

function createForm(event: Event, ticketTypes: TicketType[], onlineUrl: string): EventForm {
  const { coverImageId, title, category, description, mode, cityId, startsAt, endsAt } = event;
  return {
    coverImageId,
    title,
    category,
    description,
    artists: event.artists.map((name) => ({ name })),
    mode,
    cityId,
    venue: event.venue ?? "",
    address: event.address ?? "",
    position: getEventPosition(event),
    onlineUrl,
    startsAt,
    endsAt,
    ticketTypes: ticketTypes.map(({ id, name, priceXof, capacity, salesEndAt }) => ({
      id,
      name,
      price: String(priceXof),
      capacity: String(capacity),
      // Sales that last until the end keep doing so when the event is rescheduled.
      salesEndAt: salesEndAt >= endsAt ? null : salesEndAt,
    })),
  };
}

export const getEventForm: Handler<typeof getEventFormContract> = async (
  context,
  caller,
  { eventId },
) => {
  const { firestore } = context;
  const organizerId = requireMember(caller);
  const { event, draft, ticketTypes } = await firestore.runTransaction(
    (transaction) => readEventState(firestore, transaction, { eventId, organizerId }),
    { readOnly: true },
  );
  if (draft) return { status: "draft", form: draft.form, stocks: [] };
  if (!event) throw new DomainError("NOT_FOUND");
  const secrets = (await getEventSecrets(firestore).doc(eventId).get()).data();
  return {
    status: getEventStatus(event, context.getCurrentTime()),
    form: createForm(event, ticketTypes, secrets?.onlineUrl ?? ""),
    stocks: ticketTypes,
  };
};
