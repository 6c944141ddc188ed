import { useNavigation } from "@react-navigation/native";
import type { Competition } from "@tamani/domain";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Divider } from "@/components/Divider";
import { Text } from "@/components/Text";
import { useSettings } from "@/contexts/settings";
import { formatZonedTime } from "@/lib/wallet/zonedTime";

export function AboutCard({ competition }: { competition: Competition }) {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const navigation = useNavigation();
  const { description, organizerName, startsAt, endsAt, timeZone, eventId } = competition;
  const formatWindowTime = (time: number) =>
    formatZonedTime(time, timeZone, "dateTimeWithYear", locale);
  return (
    <Card title={t("voting.about.title")}>
      {description !== "" && (
        <>
          <Text color="secondaryText" selectable>
            {description}
          </Text>
          <Divider />
        </>
      )}
      <DetailRow label={t("voting.about.organizer")} value={organizerName || t("common.unnamed")} />
      <DetailRow label={t("voting.about.start")} value={formatWindowTime(startsAt)} />
      <DetailRow label={t("voting.about.end")} value={formatWindowTime(endsAt)} />
      {eventId !== null && (
        <Button
          variant="secondary"
          icon={Ticket}
          label={t("voting.about.openEvent")}
          onPress={() => navigation.navigate("Event", { eventId })}
        />
      )}
    </Card>
  );
}
