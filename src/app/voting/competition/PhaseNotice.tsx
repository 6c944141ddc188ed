import type { Competition, CompetitionPhase } from "@tamani/domain";
import Ban from "lucide-react-native/icons/ban";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Flag from "lucide-react-native/icons/flag";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useSettings } from "@/contexts/settings";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { formatZonedTime } from "@/lib/wallet/zonedTime";

const APPEARANCES = {
  upcoming: { tone: "info", icon: CalendarClock },
  provisional: { tone: "warning", icon: Hourglass },
  final: { tone: "neutral", icon: Flag },
  cancelled: { tone: "error", icon: Ban },
} as const;

interface PhaseNoticeProps {
  competition: Competition;
  phase: CompetitionPhase;
}

/** Says why voting is not possible, or nothing while it is. */
export function PhaseNotice({ competition: { startsAt, timeZone }, phase }: PhaseNoticeProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { locale } = useSettings();
  const isOnline = useIsOnline();
  if (phase === "open")
    return !isOnline && <Notice tone="warning" icon={WifiOff} message={t("voting.offline")} />;
  const date = formatTime(startsAt, timeZone, "longDate");
  const time = formatZonedTime(startsAt, timeZone, "time", locale);
  return (
    <Notice
      {...APPEARANCES[phase]}
      title={t(`voting.notices.${phase}.title`)}
      message={t(`voting.notices.${phase}.message`, { date, time })}
    />
  );
}

/** Stands in for the vote button outside the voting window. */
export function UnavailableButton({ phase }: { phase: Exclude<CompetitionPhase, "open"> }) {
  const { t } = useTranslation();
  return (
    <Button
      isDisabled
      icon={Lock}
      label={t(phase === "upcoming" ? "voting.notOpen" : "voting.closed")}
      onPress={() => {}}
    />
  );
}
