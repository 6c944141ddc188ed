import CalendarDays from "lucide-react-native/icons/calendar-days";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { useMember } from "@/contexts/session";
import { OrganizerCompetitions } from "./OrganizerCompetitions";
import { OrganizerEvents } from "./OrganizerEvents";
import { OrganizerSection } from "./OrganizerSection";

export function DashboardPage() {
  const { t } = useTranslation();
  const member = useMember();
  const [subject, setSubject] = useState("events");
  const header = <ScreenHeader title={t("workspace.dashboard.title")} />;

  // A link can open this page for anyone.
  if (!member?.isOrganizer) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <OrganizerSection />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <>
          {header}
          <ChipGroup
            layout="fill"
            value={subject}
            onChange={setSubject}
            options={[
              { value: "events", label: t("workspace.dashboard.events"), icon: CalendarDays },
              { value: "competitions", label: t("workspace.dashboard.competitions"), icon: Trophy },
            ]}
          />
        </>
      }
    >
      {subject === "events" ? <OrganizerEvents /> : <OrganizerCompetitions />}
    </Screen>
  );
}
