import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { PagedList } from "@/components/PagedList";
import { StateCard } from "@/components/StateCard";
import { useOrganizerEvents } from "@/lib/workspace/dashboard";
import { DraftRow, EventRow } from "./rows";

export function OrganizerEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOrganizerEvents();
  // An event that ends between two calls is on two pages.
  const entries = useMemo(
    () => query.data && [...new Map(query.data.map((entry) => [entry.id, entry])).values()],
    [query.data],
  );
  const createAction = {
    label: t("workspace.dashboard.create"),
    icon: Plus,
    onPress: () => navigation.navigate("EventEditor", {}),
  };

  return (
    <PagedList
      query={{ ...query, data: entries }}
      header={entries?.length !== 0 && <Button {...createAction} />}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (entry.status === "draft" ? "draft" : "event")}
      renderItem={({ item }) =>
        item.status === "draft" ? <DraftRow draft={item} /> : <EventRow event={item} />
      }
      emptyState={
        <StateCard
          icon={CalendarPlus}
          title={t("workspace.dashboard.emptyTitle")}
          message={t("workspace.dashboard.emptyMessage")}
          action={createAction}
        />
      }
    />
  );
}
