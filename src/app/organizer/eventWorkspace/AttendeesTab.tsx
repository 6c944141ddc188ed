import { type Attendee, type AttendeeSearch, type Event } from "@tamani/domain";
import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { CsvExportStatus } from "@/components/CsvExportStatus";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Pill } from "@/components/Pill";
import { SearchField } from "@/components/SearchField";
import { Row, Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/layout";
import type { CsvExport } from "@/lib/csvExport";
import { useDebouncedValue } from "@/lib/debouncedValue";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { formatUnbrokenPhone } from "@/lib/phone";
import { useAttendees } from "@/lib/workspace/attendees";
import { TicketSkeletons } from "./TicketSkeletons";
import { useShareAction } from "./useShareAction";

const STATUS_FILTERS = [null, "used", "valid"] as const;
const STATUS_TONES = { valid: "neutral", used: "success", cancelled: "error" } as const;

function AttendeeRow({ attendee, timeZone }: { attendee: Attendee; timeZone: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { holderName, holderPhone, ticketTypeName, status, usedAt } = attendee;
  const phoneText = holderPhone && formatUnbrokenPhone(holderPhone);
  return (
    <Card accessible style={styles.row}>
      <Row justify="space-between" align="flex-start">
        <Text weight="bold" numberOfLines={2}>
          {holderName || t("common.unnamed")}
        </Text>
        <Pill
          tone={STATUS_TONES[status]}
          icon={status === "used" ? Check : undefined}
          label={t(`workspace.attendees.statuses.${status}`)}
        />
      </Row>
      <Text variant="metadata" color="secondaryText" selectable>
        {phoneText ? `${ticketTypeName} · ${phoneText}` : ticketTypeName}
      </Text>
      {usedAt !== null && (
        <Text variant="caption" color="secondaryText">
          {t("workspace.attendees.scannedAt", {
            time: formatTime(usedAt, timeZone, "shortDateTime"),
          })}
        </Text>
      )}
    </Card>
  );
}

export function AttendeesTab({ event, csvExport }: { event: Event; csvExport: CsvExport }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareAction = useShareAction(event);
  const [typedText, setTypedText] = useState("");
  const [status, setStatus] = useState<AttendeeSearch["status"]>(null);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useAttendees(event.id, { searchText, status });
  const isFiltered = searchText !== "" || status !== null;
  const hasNoAttendees = !isFiltered && query.data?.length === 0;

  function clearFilters() {
    setTypedText("");
    setStatus(null);
  }

  return (
    <PagedList
      query={query}
      skeleton={<TicketSkeletons />}
      keyExtractor={(attendee) => attendee.id}
      renderItem={({ item }) => <AttendeeRow attendee={item} timeZone={event.timeZone} />}
      header={
        <>
          <Row>
            <Stack isFlexible>
              <SearchField
                label={t("workspace.attendees.search")}
                value={typedText}
                onChange={setTypedText}
              />
            </Stack>
            <IconButton
              icon={Download}
              label={t("workspace.attendees.export")}
              isDisabled={!isOnline || hasNoAttendees || csvExport.isPending}
              onPress={csvExport.start}
            />
          </Row>
          <CsvExportStatus csvExport={csvExport} />
          <ChipGroup
            layout="fill"
            value={status}
            onChange={setStatus}
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`workspace.attendees.filters.${value ?? "all"}`),
            }))}
          />
        </>
      }
      emptyState={
        isFiltered ? (
          <StateCard
            icon={SearchX}
            tone="neutral"
            title={t("workspace.attendees.noMatchTitle")}
            message={t(`workspace.attendees.${searchText ? "noMatchMessage" : "noStatusMessage"}`)}
            secondaryAction={{ label: t("workspace.attendees.showAll"), onPress: clearFilters }}
          />
        ) : (
          <StateCard
            icon={Users}
            title={t("workspace.attendees.emptyTitle")}
            message={t("workspace.attendees.emptyMessage")}
            action={shareAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: SPACING.md } });
