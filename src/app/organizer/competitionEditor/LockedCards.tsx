import { type CompetitionForm } from "@tamani/domain";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ContestantSummary } from "@/components/ContestantSummary";
import { DetailRow } from "@/components/DetailRow";
import { Pill } from "@/components/Pill";
import { Row } from "@/components/Stack";
import { useSettings } from "@/contexts/settings";
import { useFormat } from "@/lib/format";
import { formatZonedTime } from "@/lib/wallet/zonedTime";

/** The times, contestants and packs of a stored form, as text. */
export function LockedCards({ form }: { form: CompetitionForm }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { locale } = useSettings();
  const { timeZone, contestants, votePacks } = form;
  const lockPill = <Pill tone="neutral" icon={Lock} label={t("competitionEditing.lock.label")} />;
  const formatFormTime = (time: number | null) =>
    time === null ? "" : formatZonedTime(time, timeZone, "dateTimeWithYear", locale);

  return (
    <>
      <Card title={t("competitionEditing.sections.schedule")} accessory={lockPill}>
        {(["startsAt", "endsAt"] as const).map((name) => (
          <DetailRow
            key={name}
            label={t(`competitionEditing.fields.${name}`)}
            value={formatFormTime(form[name])}
          />
        ))}
      </Card>
      <Card title={t("competitionEditing.sections.contestants")} accessory={lockPill}>
        {contestants.map((contestant) => (
          <Row key={contestant.id}>
            <ContestantSummary contestant={contestant} photoSize={44} />
          </Row>
        ))}
      </Card>
      <Card title={t("competitionEditing.sections.votePacks")} accessory={lockPill}>
        {votePacks.map(({ id, votes, price }) => (
          <DetailRow
            key={id}
            label={t("voting.voteCount", { count: Number(votes) })}
            value={formatAmount(Number(price))}
          />
        ))}
      </Card>
    </>
  );
}
