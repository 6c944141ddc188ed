import { useNavigation } from "@react-navigation/native";
import { getEventStatus, type Event } from "@tamani/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons } from "@/components/Skeleton";
import { useCurrentTime } from "@/lib/clock";
import { useTicketTypes } from "@/lib/event";
import { CancellationProgress } from "./CancellationProgress";
import { CancelSheet } from "./CancelSheet";
import { EventSummary } from "./EventSummary";
import { StockCard } from "./StockCard";

/** The Details tab of an event's workspace. */
export function EventDetails({ event }: { event: Event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = event.id;
  const ticketTypes = useTicketTypes(eventId);
  const status = getEventStatus(event, useCurrentTime());
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isOpen = status === "published";

  return (
    // The key scrolls back to the top after a cancellation, where its progress shows.
    <ScrollContent key={event.status}>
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
    </ScrollContent>
  );
}
