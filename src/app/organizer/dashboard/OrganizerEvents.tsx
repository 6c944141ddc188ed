import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";
import { DashboardList } from "@/components/DashboardList";
import { useOrganizerEvents } from "@/lib/workspace/dashboard";
import { DraftRow, EventRow } from "./rows";

export function OrganizerEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DashboardList
      query={useOrganizerEvents()}
      createLabel={t("workspace.dashboard.create")}
      onCreate={() => navigation.navigate("EventEditor", {})}
      emptyState={{
        icon: CalendarPlus,
        title: t("workspace.dashboard.emptyTitle"),
        message: t("workspace.dashboard.emptyMessage"),
      }}
      renderEntry={(entry) =>
        entry.status === "draft" ? <DraftRow draft={entry} /> : <EventRow event={entry} />
      }
    />
  );
}
