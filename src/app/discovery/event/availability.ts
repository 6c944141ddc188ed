import { getEventStatus, getSalesStatus, type Event, type TicketType } from "@tamani/domain";

export type UnavailableReason = "cancelled" | "ended" | "soldOut" | "salesEnded";

type Availability =
  { reason: null; minPriceXof: number; isFree: boolean } | { reason: UnavailableReason };

/** Until `ticketTypes` has loaded, a published event counts as on sale at its advertised price. */
export function getAvailability(
  event: Event,
  ticketTypes: TicketType[] | undefined,
  now: number,
): Availability {
  const status = getEventStatus(event, now);
  if (status !== "published") return { reason: status };
  if (!ticketTypes)
    return { reason: null, minPriceXof: event.minPriceXof, isFree: event.minPriceXof === 0 };

  const prices = ticketTypes
    .filter((ticketType) => getSalesStatus(ticketType, now) === "on_sale")
    .map((ticketType) => ticketType.priceXof);
  if (prices.length > 0)
    return { reason: null, minPriceXof: Math.min(...prices), isFree: Math.max(...prices) === 0 };

  const isSoldOut = ticketTypes.some(
    (ticketType) => getSalesStatus(ticketType, now) === "sold_out",
  );
  return { reason: isSoldOut ? "soldOut" : "salesEnded" };
}
