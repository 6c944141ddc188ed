import { useNavigation } from "@react-navigation/native";
import { getEventStatus, type DashboardDraft, type DashboardEvent } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { DashboardDraftRow, DashboardRow } from "@/components/DashboardRow";
import { ProgressBar } from "@/components/ProgressBar";
import { EVENT_STATUS_TONES } from "@/constants/colors";
import { useCurrentTime } from "@/lib/clock";
import { useFormat } from "@/lib/format";

export function DraftRow({ draft }: { draft: DashboardDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DashboardDraftRow
      imageId={draft.coverImageId}
      title={draft.title || t("workspace.dashboard.untitled")}
      onPress={() => navigation.navigate("EventEditor", { eventId: draft.id })}
    />
  );
}

export function EventRow({ event }: { event: DashboardEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { id, title, soldCount, capacity } = event;
  const status = getEventStatus(event, useCurrentTime());
  const statusText = t(`workspace.dashboard.statuses.${status}`);
  const dateFormat = status === "published" ? "shortDateTime" : "dateWithYear";
  const dateText = formatTime(event.startsAt, event.timeZone, dateFormat);
  const soldText = t("workspace.soldOfCapacity", { count: soldCount, capacity });

  return (
    <DashboardRow
      imageId={event.coverImageId}
      title={title}
      dateText={dateText}
      status={{ tone: EVENT_STATUS_TONES[status], label: statusText }}
      soldText={soldText}
      netXof={event.netXof}
      onPress={() => navigation.navigate("EventWorkspace", { eventId: id })}
    >
      <ProgressBar label={soldText} value={soldCount} maxValue={capacity} />
    </DashboardRow>
  );
}
