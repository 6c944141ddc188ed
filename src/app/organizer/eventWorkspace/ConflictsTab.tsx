import type { Event, ScanConflict } from "@tamani/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { Pill } from "@/components/Pill";
import { Row, Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { Text } from "@/components/Text";
import { useScanConflicts } from "@/lib/door/doorQueries";
import { useFormat } from "@/lib/format";
import { TicketSkeletons } from "./TicketSkeletons";

function ConflictCard({ conflict, timeZone }: { conflict: ScanConflict; timeZone: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { reason, ticket } = conflict;

  function describeScan(time: number, gateName: string | null): string {
    return [gateName, formatTime(time, timeZone, "shortDateTime")].filter(Boolean).join("\n");
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="cardTitle">{ticket.holderName || t("common.unnamed")}</Text>
        <Row justify="space-between" isWrapping>
          <Text variant="metadata" color="secondaryText">
            {ticket.ticketTypeName}
          </Text>
          <Pill
            tone={reason === "duplicate" ? "warning" : "error"}
            label={t(`door.conflicts.reasons.${reason}`)}
          />
        </Row>
      </Stack>
      <Stack gap="xs">
        {ticket.usedAt !== null && (
          <InfoRow
            icon={CircleCheck}
            text={t("door.result.firstScan", {
              firstScan: describeScan(ticket.usedAt, ticket.gateName),
            })}
          />
        )}
        <InfoRow
          icon={WifiOff}
          text={t(reason === "duplicate" ? "door.conflicts.laterScan" : "door.conflicts.scan", {
            scan: describeScan(conflict.scannedAt, conflict.gateName),
          })}
        />
      </Stack>
    </Card>
  );
}

/** The admissions that the server would have refused, for the event's organizer. */
export function ConflictsTab({ event }: { event: Event }) {
  const { t } = useTranslation();
  const query = useScanConflicts(event.id);
  return (
    <PagedList
      query={query}
      skeleton={<TicketSkeletons />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConflictCard conflict={item} timeZone={event.timeZone} />}
      header={
        query.data?.length ? <Notice tone="info" message={t("door.conflicts.explanation")} /> : null
      }
      emptyState={
        <StateCard
          icon={ShieldCheck}
          tone="success"
          title={t("door.conflicts.emptyTitle")}
          message={t("door.conflicts.emptyMessage")}
        />
      }
    />
  );
}
