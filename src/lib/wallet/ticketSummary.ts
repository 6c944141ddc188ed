import type { EventSummary } from "@tamani/domain";
import { useFormat } from "../format";

/** The returned function formats "2 × Standard · Sat 6 Mar". Its date stays on one line. */
export function useTicketSummaryFormat() {
  const { formatTime } = useFormat();
  return (item: string | undefined, event: Pick<EventSummary, "startsAt" | "timeZone">) => {
    const date = formatTime(event.startsAt, event.timeZone, "shortDate").replaceAll(" ", "\u00a0");
    return item === undefined ? date : `${item} · ${date}`;
  };
}
