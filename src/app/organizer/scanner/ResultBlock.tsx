import { getDayKey, type DoorTicket } from "@tamani/domain";
import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import ScanLine from "lucide-react-native/icons/scan-line";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { ColorName } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { useCurrentTime } from "@/lib/clock";
import type { ScanResult } from "@/lib/door/door";
import { useFormat } from "@/lib/format";

const ICON_SIZE = 48;

const APPEARANCES = {
  admitted: { icon: CircleCheck, fill: "successFill", text: "onFill" },
  alreadyUsed: { icon: TriangleAlert, fill: "warningFill", text: "onBrightFill" },
  invalid: { icon: CircleX, fill: "errorFill", text: "onFill" },
  failed: { icon: CloudAlert, fill: "card", text: "text" },
} satisfies Record<string, { icon: LucideIcon; fill: ColorName; text: ColorName }>;

function Block({ fill, children }: { fill: ColorName; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Stack
      gap="xs"
      align="center"
      justify="center"
      style={[styles.block, { backgroundColor: colors[fill] }]}
    >
      {children}
    </Stack>
  );
}

interface OutcomeProps {
  appearance: keyof typeof APPEARANCES;
  title: string;
  ticket?: DoorTicket | null;
  detail?: string;
  children?: ReactNode;
}

function Outcome({ appearance, title, ticket, detail, children }: OutcomeProps) {
  const { t } = useTranslation();
  const { icon, fill, text } = APPEARANCES[appearance];
  const holder = ticket && `${ticket.holderName || t("common.unnamed")} · ${ticket.ticketTypeName}`;
  const announcement = [title, holder, detail].filter(Boolean).join(". ");
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return (
    <Block fill={fill}>
      <Icon icon={icon} size={ICON_SIZE} color={text} />
      <Text role="heading" variant="title" color={text} align="center">
        {title}
      </Text>
      {holder && (
        <Text variant="control" color={text} align="center">
          {holder}
        </Text>
      )}
      {detail ? (
        <Text color={text} align="center">
          {detail}
        </Text>
      ) : null}
      {children}
    </Block>
  );
}

function AlreadyUsed({ ticket, timeZone }: { ticket: DoorTicket; timeZone: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useCurrentTime();
  const usedAt = ticket.usedAt ?? now;
  const isToday = getDayKey(usedAt, timeZone) === getDayKey(now, timeZone);
  const firstScan = [ticket.gateName, !isToday && formatTime(usedAt, timeZone, "shortDate")]
    .filter(Boolean)
    .join(" · ");
  return (
    <Outcome
      appearance="alreadyUsed"
      title={t("door.result.alreadyUsed", { time: formatTime(usedAt, timeZone, "time") })}
      ticket={ticket}
      detail={firstScan && t("door.result.firstScan", { firstScan })}
    />
  );
}

export function ResultBlock({ result, timeZone }: { result: ScanResult; timeZone: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  switch (result.outcome) {
    case "admitted":
      return (
        <Outcome appearance="admitted" title={t("door.result.admitted")} ticket={result.ticket} />
      );
    case "alreadyUsed":
      return <AlreadyUsed ticket={result.ticket} timeZone={timeZone} />;
    case "invalid":
      return (
        <Outcome
          appearance="invalid"
          title={t("door.result.invalid")}
          ticket={result.ticket}
          detail={t(`door.result.reasons.${result.reason}`)}
        />
      );
    case "notListed":
      return (
        <Outcome
          appearance="invalid"
          title={t("door.result.invalid")}
          detail={t("door.result.notListed", {
            date: formatTime(result.downloadedAt, timeZone, "dayAndMonth"),
            time: formatTime(result.downloadedAt, timeZone, "time"),
          })}
        />
      );
  }
}

/** Neither green nor red, because the ticket was not judged. */
export function FailureBlock({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  return (
    <Outcome appearance="failed" title={t("door.result.failed")} detail={formatError(error)}>
      <Button variant="link" label={t("common.retry")} onPress={onRetry} />
    </Outcome>
  );
}

export function WaitingBlock({ isChecking }: { isChecking: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Block fill="overlay">
      <Stack align="center">
        {isChecking ? (
          <ActivityIndicator size="large" color={colors.brand} />
        ) : (
          <Icon icon={ScanLine} size={36} color="brand" />
        )}
        <Text variant="control" align="center">
          {t(isChecking ? "door.result.checking" : "door.result.ready")}
        </Text>
      </Stack>
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { minHeight: 172, padding: SPACING.lg, borderRadius: RADII.banner },
});
