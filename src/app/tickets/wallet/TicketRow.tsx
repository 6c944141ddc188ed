import { useNavigation } from "@react-navigation/native";
import type { EventSummary } from "@tamani/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { Skeleton } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TicketEventInfo } from "@/components/TicketEventInfo";
import { TicketStatusPill } from "@/components/TicketStatusPill";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import type { WalletRow } from "./walletRows";

const COVER_HEIGHT = 104;

function EventHeading({ event }: { event: EventSummary }) {
  return (
    <>
      <Cover imageId={event.coverImageId} placeholderSize="large" style={styles.cover} />
      <Stack gap="xs" style={styles.section}>
        <Text variant="cardTitle" numberOfLines={2}>
          {event.title}
        </Text>
        <TicketEventInfo event={event} />
      </Stack>
      <Divider />
    </>
  );
}

export function TicketRow({ row }: { row: WalletRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ticket, ticketCount, isFirstOfEvent, isLastOfEvent } = row;
  const countText = t("wallet.ticketCount", { count: ticketCount });
  return (
    <Card
      isFlush
      style={[!isFirstOfEvent && styles.joinedAbove, !isLastOfEvent && styles.joinedBelow]}
    >
      <Touchable
        label={`${ticket.event.title}, ${countText}, ${ticket.ticketTypeName}, ${t(`wallet.statuses.${ticket.status}`)}`}
        onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
      >
        {isFirstOfEvent && <EventHeading event={ticket.event} />}
        <Row style={styles.section}>
          <IconBadge icon={QrCodeIcon} />
          <Stack gap="none" isFlexible>
            <Text weight="bold">{countText}</Text>
            <Text variant="metadata" color="secondaryText" numberOfLines={1}>
              {ticket.ticketTypeName}
            </Text>
          </Stack>
          <View>
            <TicketStatusPill ticket={ticket} />
          </View>
          <Icon icon={ChevronRight} color="secondaryText" />
        </Row>
      </Touchable>
    </Card>
  );
}

export function TicketRowSkeletons() {
  return (
    <Stack>
      {[0, 1].map((index) => (
        <Card key={index} isFlush>
          <Skeleton height={COVER_HEIGHT} radius={0} />
          <Stack style={styles.section}>
            <Skeleton width="65%" height={18} />
            <Skeleton width="50%" />
            <Skeleton width="60%" />
            <Skeleton height={40} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // Each order is a list item of its own, so that an event with many orders is virtualized too.
  // The negative margin covers the list's separator.
  joinedAbove: {
    marginTop: -SPACING.md,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
