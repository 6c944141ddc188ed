import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSkeleton, NotOrganizerScreen, StateScreen } from "@/components/EditorStates";
import { QueryView } from "@/components/QueryView";
import { StateCard } from "@/components/StateCard";
import { useMember } from "@/contexts/session";
import { useStoredEventForm } from "@/lib/eventEditing/eventForm";
import { EventEditor } from "./EventEditor";
import { createEmptyForm } from "./form";

function NewEventEditor() {
  const [eventId] = useState(randomUUID);
  const [form] = useState(createEmptyForm);
  return <EventEditor eventId={eventId} status="new" storedForm={form} stocks={[]} />;
}

function StoredEventEditor({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStoredEventForm(eventId);
  const { data } = query;
  if (data?.status === "draft" || data?.status === "published")
    return (
      <EventEditor
        eventId={eventId}
        status={data.status}
        storedForm={data.form}
        stocks={data.stocks}
      />
    );

  const openWorkspace = () =>
    navigation.dispatch(StackActions.popTo("EventWorkspace", { eventId }));
  return (
    <StateScreen title={t("eventEditing.titles.published")}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {({ status }) => (
          <StateCard
            icon={CalendarX}
            title={t("eventEditing.closed.title")}
            message={t(
              status === "cancelled" ? "errors.EVENT_CANCELLED" : "errors.EVENT_ALREADY_ENDED",
            )}
            action={{ label: t("eventEditing.closed.action"), onPress: openWorkspace }}
          />
        )}
      </QueryView>
    </StateScreen>
  );
}

/** Without `eventId` it creates an event; with it, it edits a draft or a published event. */
export function EventEditorPage({ route }: StaticScreenProps<{ eventId?: string } | undefined>) {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  if (useMember()?.isOrganizer)
    return eventId ? <StoredEventEditor key={eventId} eventId={eventId} /> : <NewEventEditor />;

  return (
    <NotOrganizerScreen
      title={t("eventEditing.titles.new")}
      message={t("eventEditing.notOrganizer.message")}
    />
  );
}
