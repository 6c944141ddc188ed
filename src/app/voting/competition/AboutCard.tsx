import { useNavigation } from "@react-navigation/native";
import { formatTimeZone, type Competition } from "@tamani/domain";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Divider } from "@/components/Divider";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/format";

export function AboutCard({ competition }: { competition: Competition }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { description, organizerName, startsAt, endsAt, timeZone, eventId } = competition;
  const formatZonedTime = (time: number) =>
    `${formatTime(time, timeZone, "dateTimeWithYear")} ${formatTimeZone(time, timeZone)}`;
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
      <DetailRow label={t("voting.about.start")} value={formatZonedTime(startsAt)} />
      <DetailRow label={t("voting.about.end")} value={formatZonedTime(endsAt)} />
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
