import { useIsFocused } from "@react-navigation/native";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type CompetitionPhase,
  type ListedCompetition,
} from "@tamani/domain";
import type { TFunction } from "i18next";
import Ban from "lucide-react-native/icons/ban";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import Hourglass from "lucide-react-native/icons/hourglass";
import Radio from "lucide-react-native/icons/radio";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCurrentTime } from "@/lib/clock";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { useClockOffset } from "@/lib/voting/phase";
import { Icon } from "../Icon";
import { InfoRow } from "../InfoRow";
import { Pill } from "../Pill";
import { Row } from "../Stack";
import { Text } from "../Text";

const PHASE_ICONS = {
  upcoming: CalendarClock,
  open: Radio,
  provisional: Hourglass,
  final: Trophy,
  cancelled: Ban,
};

/** For use on a picture. Stored figures are not live, so it does not say so while offline. */
export function CompetitionPhasePill({ phase }: { phase: CompetitionPhase }) {
  const { t } = useTranslation();
  const isLive = useIsOnline() && phase === "open";
  return (
    <Pill
      label={t(isLive ? "voting.live" : `voting.phases.${phase}`)}
      tone={isLive ? "live" : "overlay"}
      icon={PHASE_ICONS[phase]}
    />
  );
}

function formatDuration(t: TFunction, durationMs: number): string {
  const countUnits = (majorMs: number, minorMs: number) => ({
    major: Math.floor(durationMs / majorMs),
    minor: String(Math.floor((durationMs % majorMs) / minorMs)).padStart(2, "0"),
  });
  if (durationMs >= DAY_MS) return t("voting.duration.days", countUnits(DAY_MS, HOUR_MS));
  if (durationMs >= HOUR_MS) return t("voting.duration.hours", countUnits(HOUR_MS, MINUTE_MS));
  return t("voting.duration.minutes", countUnits(MINUTE_MS, SECOND_MS));
}

function Countdown({ time, label }: { time: number; label: "opensIn" | "closesIn" }) {
  const { t } = useTranslation();
  const now = useCurrentTime(useIsFocused() ? SECOND_MS : MINUTE_MS) + useClockOffset();
  const duration = formatDuration(t, Math.max(0, time - now));
  // Digits of varying width would wrap the line, and so resize its card, from one second to the next.
  return (
    <Row style={styles.countdown}>
      <Icon icon={Clock} size={16} color="secondaryText" />
      <Text variant="metadata" color="secondaryText" isTabular>
        {t(`voting.${label}`, { duration })}
      </Text>
    </Row>
  );
}

interface CompetitionStatusProps {
  competition: ListedCompetition;
  phase: CompetitionPhase;
}

/** The countdown or the end date, and the number of votes. */
export function CompetitionStatus({ competition, phase }: CompetitionStatusProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { startsAt, endsAt, timeZone, voteCount } = competition;
  if (phase === "cancelled") return null;
  if (phase === "upcoming") return <Countdown time={startsAt} label="opensIn" />;
  return (
    <Row justify="space-between" gap="sm" isWrapping>
      {phase === "open" ? (
        <Countdown time={endsAt} label="closesIn" />
      ) : (
        <InfoRow
          icon={Flag}
          text={t("voting.closedOn", { date: formatTime(endsAt, timeZone, "dateWithYear") })}
        />
      )}
      <Text variant="label" weight="bold" color="secondaryText" isTabular>
        {t("voting.voteCount", { count: voteCount })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ countdown: { flexShrink: 1 } });
