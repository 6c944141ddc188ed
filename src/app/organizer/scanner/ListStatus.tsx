import { DAY_MS, getErrorCode, HOUR_MS, isDoorOver, MINUTE_MS } from "@tamani/domain";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ListChecks from "lucide-react-native/icons/list-checks";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { ColorName } from "@/constants/colors";
import { useCurrentTime } from "@/lib/clock";
import type { ListState } from "@/lib/door/doorList";
import type { DoorStatus } from "@/lib/door/doorSession";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";

interface StatusProps {
  status: DoorStatus;
  listState: ListState;
}

/** Also true on a network that carries no data, as with an empty bundle or a saturated cell. */
function useIsOffline({ isServerReachable, refreshError }: DoorStatus): boolean {
  return !useIsOnline() || !isServerReachable || getErrorCode(refreshError) === "NETWORK";
}

export function Counters({ status, listState }: StatusProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline(status);
  const { admittedCount, ticketCount, queuedCount } = status;
  return (
    <Row justify="center" isWrapping>
      {listState.downloadedAt !== null && (
        <Pill tone="overlay" label={t("door.counters.admitted", { admittedCount, ticketCount })} />
      )}
      {queuedCount > 0 && (
        <Pill
          tone="overlay"
          icon={isOffline ? WifiOff : CloudUpload}
          label={t("door.counters.queued", { queuedCount })}
        />
      )}
    </Row>
  );
}

function StatusLine({ icon, color, text }: { icon: LucideIcon; color: ColorName; text: string }) {
  return (
    <Row justify="center" style={styles.line}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color="secondaryText">
        {text}
      </Text>
    </Row>
  );
}

function getAge(ageMs: number) {
  if (ageMs >= DAY_MS) return { unit: "days", count: Math.floor(ageMs / DAY_MS) } as const;
  if (ageMs >= HOUR_MS) return { unit: "hours", count: Math.floor(ageMs / HOUR_MS) } as const;
  if (ageMs >= MINUTE_MS) return { unit: "minutes", count: Math.floor(ageMs / MINUTE_MS) } as const;
  return { unit: "now", count: 0 } as const;
}

/** Says whether, and on what basis, the scanner can work without a network. */
export function ListStatus({ status, listState }: StatusProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOffline = useIsOffline(status);
  const { event, downloadedAt, soldCount, clockOffsetMs } = listState;
  const now = useCurrentTime() + clockOffsetMs;
  const { rowCount, refreshError, refresh } = status;

  if (event.status === "cancelled")
    return <StatusLine icon={CloudAlert} color="error" text={t("door.list.cancelled")} />;
  if (isDoorOver(event, now))
    return <StatusLine icon={CloudAlert} color="warning" text={t("door.list.ended")} />;
  if (getErrorCode(refreshError) === "DOOR_LIST_TOO_LARGE")
    return <StatusLine icon={CloudAlert} color="warning" text={formatError(refreshError)} />;

  const retryButton = (
    <Button variant="link" isCompact label={t("common.retry")} onPress={refresh} />
  );
  const failure = refreshError && !isOffline && (
    <Row justify="center">
      <StatusLine icon={CloudAlert} color="error" text={formatError(refreshError)} />
      {retryButton}
    </Row>
  );

  if (downloadedAt === null) {
    const state = t(isOffline || refreshError ? "door.list.interrupted" : "door.list.downloading");
    const progress = t("door.list.progress", {
      rowCount: Math.min(rowCount, soldCount),
      soldCount,
    });
    const label = soldCount > 0 ? `${state} · ${progress}` : state;
    return (
      <Stack gap="sm">
        {soldCount > 0 && <ProgressBar label={label} value={rowCount} maxValue={soldCount} />}
        {isOffline ? (
          <Row justify="center">
            <StatusLine icon={WifiOff} color="warning" text={label} />
            {retryButton}
          </Row>
        ) : (
          <Text variant="caption" color="secondaryText" align="center" isTabular>
            {label}
          </Text>
        )}
        {failure}
      </Stack>
    );
  }

  const { unit, count } = getAge(now - downloadedAt);
  const age = t(`door.list.age.${unit}`, { count });
  return (
    <Stack gap="xs">
      {isOffline ? (
        <StatusLine icon={WifiOff} color="warning" text={t("door.list.offline", { age })} />
      ) : (
        <StatusLine icon={ListChecks} color="success" text={t("door.list.ready", { age })} />
      )}
      {failure}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1 } });
