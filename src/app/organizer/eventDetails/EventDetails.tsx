import { useNavigation } from "@react-navigation/native";
import { getEventStatus, type Event } from "@tamani/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { EventCardSkeleton } from "@/components/EventCard";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons } from "@/components/Skeleton";
import { useCurrentTime } from "@/lib/clock";
import { useEvent, useTicketTypes } from "@/lib/event";
import { CancellationProgress } from "./CancellationProgress";
import { CancelSheet } from "./CancelSheet";
import { EventSummary } from "./EventSummary";
import { StockCard } from "./StockCard";

function DetailCards({ event }: { event: Event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = event.id;
  const ticketTypes = useTicketTypes(eventId);
  const status = getEventStatus(event, useCurrentTime());
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isOpen = status === "published";

  return (
    <>
      {status === "cancelled" && <CancellationProgress eventId={eventId} />}
      <EventSummary event={event} status={status} />
      <Card isFlush>
        {isOpen && (
          <>
            <ListRow
              icon={Pencil}
              title={t("eventEditing.details.edit")}
              onPress={() => navigation.navigate("EventEditor", { eventId })}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon={Eye}
          title={t("eventEditing.details.viewPage")}
          onPress={() => navigation.navigate("Event", { eventId })}
        />
      </Card>
      {status !== "cancelled" && (
        <QueryView query={ticketTypes} skeleton={<RowSkeletons rowCount={1} />}>
          {(data) => <StockCard ticketTypes={data} timeZone={event.timeZone} />}
        </QueryView>
      )}
      {isOpen && (
        <Card isFlush>
          <ListRow
            icon={CalendarX}
            tone="error"
            title={t("eventEditing.cancel.open")}
            onPress={() => setIsCancelSheetOpen(true)}
          />
        </Card>
      )}
      <CancelSheet
        eventId={eventId}
        isOpen={isCancelSheetOpen && isOpen}
        onClose={() => setIsCancelSheetOpen(false)}
      />
    </>
  );
}

/** The Details tab of an event's workspace. */
export function EventDetails({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  return (
    // The key scrolls back to the top after a cancellation, where its progress shows.
    <ScrollContent key={query.data?.status}>
      <QueryView query={query} skeleton={<EventCardSkeleton />}>
        {(event) =>
          event ? (
            <DetailCards event={event} />
          ) : (
            <Notice tone="error" message={t("errors.NOT_FOUND")} />
          )
        }
      </QueryView>
    </ScrollContent>
  );
}
