import type { Event } from "@tamani/domain";
import { useEventFormat } from "./discovery/eventFormat";
import { useFormat } from "./format";
import { useShareLink } from "./shareLink";

/** Returns a function that shares the title, schedule and address of `event`, with its link. */
export function useShareEvent(event: Event) {
  const { formatFullSchedule } = useEventFormat();
  const { formatAddress } = useFormat();
  const shareLink = useShareLink();
  return function shareEvent(): void {
    const lines = [event.title, formatFullSchedule(event), formatAddress(event)];
    shareLink(lines.join("\n"), `events/${event.id}`);
  };
}
