import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { StateCard } from "@/components/StateCard";
import { CONTROL_HEIGHT, RADII } from "@/constants/layout";
import { useMember } from "@/contexts/session";
import { useStoredEventForm } from "@/lib/eventEditing/eventForm";
import { EventEditor } from "./EventEditor";
import { createEmptyForm } from "./form";

function StateScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <Card>
      <Skeleton width="45%" height={20} />
      <Skeleton height={180} radius={RADII.button} />
      <Skeleton width="25%" />
      <Skeleton height={CONTROL_HEIGHT} />
      <Skeleton width="35%" />
      <Skeleton height={120} />
    </Card>
  );
}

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
  const navigation = useNavigation();
  const eventId = route.params?.eventId;
  if (useMember()?.isOrganizer)
    return eventId ? <StoredEventEditor key={eventId} eventId={eventId} /> : <NewEventEditor />;

  const openProfile = () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Profile" }));
  return (
    <StateScreen title={t("eventEditing.titles.new")}>
      <StateCard
        icon={Megaphone}
        title={t("eventEditing.notOrganizer.title")}
        message={t("eventEditing.notOrganizer.message")}
        action={{ label: t("eventEditing.notOrganizer.action"), onPress: openProfile }}
      />
    </StateScreen>
  );
}
