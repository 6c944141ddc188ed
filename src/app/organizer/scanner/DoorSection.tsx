import { useFocusEffect, useNavigation } from "@react-navigation/native";
import ScanLine from "lucide-react-native/icons/scan-line";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { useMember, type Member } from "@/contexts/session";
import { useDoorEvents } from "@/lib/door/doorQueries";
import { useFormat } from "@/lib/format";

function DoorEvents({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { events, refresh } = useDoorEvents(member);
  useFocusEffect(refresh);
  if (events.length === 0) return null;
  return (
    <Card isFlush>
      {events.map(({ id, title, startsAt, timeZone }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ListRow
            icon={ScanLine}
            title={title}
            subtitle={t("door.section.scan", { date: formatTime(startsAt, timeZone, "shortDate") })}
            onPress={() => navigation.navigate("Scanner", { eventId: id })}
          />
        </Fragment>
      ))}
    </Card>
  );
}

/** The events whose tickets the member may scan. */
export function DoorSection() {
  const member = useMember();
  return member && <DoorEvents member={member} />;
}
