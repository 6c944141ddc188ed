import type { ErrorCode } from "../common";
import type { Ticket } from "../tickets";

/** Returns why `ticket` cannot be transferred at `now`, or null if it can. */
export function getTransferRefusal(
  { status, event }: Pick<Ticket, "status" | "event">,
  now: number,
): ErrorCode | null {
  if (status === "used") return "TICKET_ALREADY_USED";
  if (status !== "valid") return "TICKET_NOT_HELD";
  return now < event.startsAt ? null : "TRANSFER_PERIOD_ENDED";
}
