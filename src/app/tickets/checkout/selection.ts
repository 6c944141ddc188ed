import {
  DomainError,
  getRemainingCount,
  getSalesStatus,
  MAX_TICKETS_PER_ORDER,
  type TicketType,
} from "@tamani/domain";
import { useState } from "react";
import { z } from "zod";

/** With a `quantity` as well as a `ticketTypeId`, checkout opens on the review step. */
export type SelectionParams = Partial<Record<"ticketTypeId" | "quantity", string>>;

const quantityParamSchema = z.coerce.number().int().min(1).max(MAX_TICKETS_PER_ORDER).catch(1);

export function getMaxQuantity(ticketType: TicketType): number {
  return Math.min(MAX_TICKETS_PER_ORDER, getRemainingCount(ticketType));
}

/** Returns why `quantity` tickets of `ticketType` cannot be ordered, or null. */
export function getStockProblem(ticketType: TicketType | undefined, quantity: number, now: number) {
  if (!ticketType) return "ended";
  const status = getSalesStatus(ticketType, now);
  if (status !== "on_sale") return status;
  return quantity > getRemainingCount(ticketType) ? "too_few" : null;
}

function getInitialType(ticketTypes: TicketType[], params: SelectionParams, now: number) {
  return (
    ticketTypes.find(({ id }) => id === params.ticketTypeId) ??
    ticketTypes.find((type) => getSalesStatus(type, now) === "on_sale") ??
    ticketTypes.find((type) => getSalesStatus(type, now) === "sold_out")
  );
}

/** The chosen ticket type and quantity. Live changes are reported, never applied to the choice. */
export function useSelection(ticketTypes: TicketType[], params: SelectionParams, now: number) {
  const [chosenType, setChosenType] = useState(() => getInitialType(ticketTypes, params, now));
  const [quantity, setQuantity] = useState(() => quantityParamSchema.parse(params.quantity));
  const [quote, setQuote] = useState<{ staleType?: TicketType; priceXof: number } | null>(null);

  const ticketType = ticketTypes.find(({ id }) => id === chosenType?.id);
  // The server's quote stands until the listener delivers a newer copy of the ticket type.
  const priceXof =
    quote && quote.staleType === ticketType ? quote.priceXof : (ticketType?.priceXof ?? 0);

  return {
    ticketType,
    quantity,
    priceXof,
    amountXof: priceXof * quantity,
    isPriceChanged: ticketType !== undefined && priceXof !== chosenType?.priceXof,
    setQuantity,
    selectType(type: TicketType) {
      setChosenType(type);
      setQuantity(Math.min(quantity, getMaxQuantity(type)));
    },
    applyRefusal(error: Error) {
      if (error instanceof DomainError && error.code === "PRICE_CHANGED")
        setQuote({ staleType: ticketType, priceXof: Number(error.details.amountXof) / quantity });
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
