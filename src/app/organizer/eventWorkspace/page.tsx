import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { Event } from "@tamani/domain";
import Lock from "lucide-react-native/icons/lock";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { StatisticsSkeleton } from "@/components/StatisticsView";
import { useMember } from "@/contexts/session";
import { useEvent } from "@/lib/event";
import { useAttendeeExport } from "@/lib/workspace/attendees";
import { EventDetails } from "../eventDetails/EventDetails";
import { AttendeesTab } from "./AttendeesTab";
import { ConflictsTab } from "./ConflictsTab";
import { StaffTab } from "./StaffTab";
import { StatisticsTab } from "./StatisticsTab";

const TABS = ["statistics", "attendees", "staff", "details", "conflicts"] as const;

function ScannerButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ScanLine}
      label={t("workspace.scan")}
      onPress={() => navigation.navigate("Scanner", { eventId })}
    />
  );
}

function Workspace({ event }: { event: Event }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("statistics");
  // It lives above the tabs, so that it continues while another one is open.
  const csvExport = useAttendeeExport(event);
  const tabOptions = TABS.map((value) => ({ value, label: t(`workspace.tabs.${value}`) }));
  return (
    <Screen
      header={
        <>
          <ScreenHeader title={event.title} accessory={<ScannerButton eventId={event.id} />} />
          <ChipGroup options={tabOptions} value={tab} onChange={setTab} />
        </>
      }
    >
      {tab === "statistics" && <StatisticsTab event={event} />}
      {tab === "attendees" && <AttendeesTab event={event} csvExport={csvExport} />}
      {tab === "staff" && <StaffTab eventId={event.id} />}
      {tab === "conflicts" && <ConflictsTab event={event} />}
      {tab === "details" && <EventDetails event={event} />}
    </Screen>
  );
}

export function EventWorkspacePage({ route }: StaticScreenProps<{ eventId: string }>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const member = useMember();
  const query = useEvent(eventId);

  if (query.data && query.data.organizerId === member?.id) return <Workspace event={query.data} />;

  // The scanner works from its own offline list, so it stays reachable while the event is unknown.
  const isEventUnknown = query.data === undefined;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("workspace.dashboard.title")}
          accessory={isEventUnknown && <ScannerButton eventId={eventId} />}
        />
      }
    >
      <ScrollContent>
        <QueryView query={query} skeleton={<StatisticsSkeleton />}>
          {() => (
            <StateCard
              icon={Lock}
              tone="neutral"
              title={t("workspace.unavailableTitle")}
              message={t("workspace.unavailableMessage")}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
