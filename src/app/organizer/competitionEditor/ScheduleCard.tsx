import { DAY_MS, isCompetitionLocked, type CompetitionForm } from "@tamani/domain";
import Lock from "lucide-react-native/icons/lock";
import { useController, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { DateTimeField } from "@/components/DateTimeField";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { useCurrentTime } from "@/lib/clock";
import { changeTimeZone } from "./form";
import { TimeZoneField } from "./TimeZoneField";

const SUGGESTED_PERIOD_MS = 7 * DAY_MS;

export function ScheduleCard({ form }: { form: UseFormReturn<CompetitionForm> }) {
  const { t } = useTranslation();
  const { control } = form;
  const now = useCurrentTime();
  const timeZone = useWatch({ control, name: "timeZone" });
  const start = useController({ control, name: "startsAt" });
  const end = useController({ control, name: "endsAt" });
  const startsAt = start.field.value;
  return (
    <Card title={t("competitionEditing.sections.schedule")}>
      <TimeZoneField value={timeZone} onChange={(value) => changeTimeZone(form, value)} />
      <DateTimeField
        label={t("competitionEditing.fields.startsAt")}
        value={startsAt}
        onChange={start.field.onChange}
        timeZone={timeZone}
        errorCode={start.fieldState.error?.message}
      />
      <DateTimeField
        label={t("competitionEditing.fields.endsAt")}
        value={end.field.value}
        onChange={end.field.onChange}
        timeZone={timeZone}
        suggestedTime={startsAt === null ? null : startsAt + SUGGESTED_PERIOD_MS}
        errorCode={end.fieldState.error?.message}
      />
      {startsAt !== null && isCompetitionLocked({ startsAt }, now) ? (
        <Notice tone="warning" icon={Lock} message={t("competitionEditing.lock.immediate")} />
      ) : (
        <InfoRow icon={Lock} text={t("competitionEditing.lock.hint")} />
      )}
    </Card>
  );
}
