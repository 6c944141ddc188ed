import type { Ticket } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TicketEventInfo } from "@/components/TicketEventInfo";
import { TicketStatusPill } from "@/components/TicketStatusPill";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { TicketStub } from "./TicketStub";

/** Below this window height, in points, the cover would push the QR code out of view. */
const MIN_HEIGHT_FOR_COVER = 760;

function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none" isFlexible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text weight="bold" numberOfLines={2}>
        {value}
      </Text>
    </Stack>
  );
}

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasCover = useWindowDimensions().height >= MIN_HEIGHT_FOR_COVER;
  const { event } = ticket;
  return (
    <Card isFlush>
      {hasCover && <Cover imageId={event.coverImageId} variant="cover" style={styles.cover} />}
      <Stack gap="xs" style={styles.details}>
        <Row justify="space-between" align="flex-start">
          <Text
            role="heading"
            variant={hasCover ? "section" : "cardTitle"}
            numberOfLines={hasCover ? 3 : 2}
          >
            {event.title}
          </Text>
          <TicketStatusPill ticket={ticket} />
        </Row>
        <TicketEventInfo event={event} hasAddress />
        <Row align="flex-start" style={styles.values}>
          {ticket.holderName !== "" && (
            <LabelledValue label={t("wallet.ticket.holder")} value={ticket.holderName} />
          )}
          <LabelledValue label={t("wallet.ticket.type")} value={ticket.ticketTypeName} />
        </Row>
      </Stack>
      {/* iOS cannot dash a single border. */}
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.cardBorder}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <TicketStub ticket={ticket} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 112 },
  details: { padding: SPACING.lg, paddingBottom: SPACING.md },
  values: { marginTop: SPACING.xs },
});
