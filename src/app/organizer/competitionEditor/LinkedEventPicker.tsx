import type { DashboardEntry, DashboardEvent } from "@tamani/domain";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ModalHeader } from "@/components/FullScreenModal";
import { Icon } from "@/components/Icon";
import { OptionRow } from "@/components/OptionRow";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { StateCard } from "@/components/StateCard";
import { SummaryCard } from "@/components/SummaryCard";
import { useFormat } from "@/lib/format";
import { useOrganizerEvents } from "@/lib/workspace/dashboard";

interface LinkedEventPickerProps {
  selectedEventId: string | null;
  onSelect: (eventId: string | null) => void;
  onClose: () => void;
}

function isLinkable(entry: DashboardEntry): entry is DashboardEvent {
  return entry.status !== "draft" && entry.status !== "cancelled";
}

export function LinkedEventPicker({ selectedEventId, onSelect, onClose }: LinkedEventPickerProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const query = useOrganizerEvents();
  const events = useMemo(() => query.data?.filter(isLinkable), [query.data]);
  return (
    <Screen
      header={<ModalHeader title={t("competitionEditing.linkedEvent.title")} onClose={onClose} />}
    >
      <PagedList
        query={{ ...query, data: events }}
        keyExtractor={({ id }) => id}
        header={
          <Card isFlush>
            <OptionRow
              label={t("competitionEditing.linkedEvent.none")}
              isSelected={selectedEventId === null}
              onPress={() => onSelect(null)}
            />
          </Card>
        }
        renderItem={({ item: { id, coverImageId, title, startsAt, timeZone } }) => (
          <SummaryCard
            imageId={coverImageId}
            title={title}
            subtitle={formatTime(startsAt, timeZone, "dateWithYear")}
            accessory={id === selectedEventId && <Icon icon={Check} color="price" />}
            onPress={() => onSelect(id)}
          />
        )}
        emptyState={
          <StateCard
            icon={CalendarPlus}
            title={t("competitionEditing.linkedEvent.emptyTitle")}
            message={t("competitionEditing.linkedEvent.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
