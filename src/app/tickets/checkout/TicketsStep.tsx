import { MAX_TICKETS_PER_ORDER, type Event, type TicketType } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Stack } from "@/components/Stack";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/format";
import type { Selection } from "./selection";
import { TicketTypeRow } from "./TicketTypeRow";

interface TicketsStepProps {
  event: Event;
  ticketTypes: TicketType[];
  selection: Selection;
  now: number;
}

export function TicketsStep({ event, ticketTypes, selection, now }: TicketsStepProps) {
  const { t } = useTranslation();
  const { formatTime, formatVenue } = useFormat();
  return (
    <>
      <SummaryCard
        imageId={event.coverImageId}
        title={event.title}
        subtitle={`${formatTime(event.startsAt, event.timeZone, "shortDateTime")}\n${formatVenue(event)}`}
      />
      <Card title={t("checkout.chooseTickets")}>
        <Stack role="radiogroup" aria-label={t("checkout.chooseTickets")} gap="sm">
          {ticketTypes.map((ticketType) => (
            <TicketTypeRow
              key={ticketType.id}
              ticketType={ticketType}
              selection={selection}
              now={now}
            />
          ))}
        </Stack>
        <Text variant="caption" color="secondaryText">
          {t("checkout.orderLimit", { maxCount: MAX_TICKETS_PER_ORDER })}
        </Text>
      </Card>
    </>
  );
}
