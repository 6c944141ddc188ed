import { formatTimeZone, HOUR_MS, type EventForm } from "@tamani/domain";
import Globe from "lucide-react-native/icons/globe";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { InfoRow } from "@/components/InfoRow";
import { useCurrentTime } from "@/lib/clock";
import { EventTimeField } from "./EventTimeField";
import { useEventCity } from "./form";

const SUGGESTED_DURATION_MS = 3 * HOUR_MS;

export function ScheduleCard({ control }: { control: Control<EventForm> }) {
  const { t } = useTranslation();
  const [cityId, startsAt] = useWatch({ control, name: ["cityId", "startsAt"] });
  const city = useEventCity(control);
  const timeZone = formatTimeZone(useCurrentTime(), city.timeZone);
  return (
    <Card title={t("eventEditing.sections.schedule")}>
      <EventTimeField control={control} name="startsAt" label={t("eventEditing.fields.startsAt")} />
      <EventTimeField
        control={control}
        name="endsAt"
        label={t("eventEditing.fields.endsAt")}
        suggestedTime={startsAt === null ? null : startsAt + SUGGESTED_DURATION_MS}
      />
      <InfoRow
        icon={Globe}
        text={
          cityId === null
            ? t("eventEditing.hints.unknownTimeZone")
            : t("eventEditing.hints.timeZone", { city: city.name, timeZone })
        }
      />
    </Card>
  );
}
