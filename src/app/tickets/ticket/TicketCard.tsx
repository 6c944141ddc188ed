import type { Ticket } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, type ViewStyle } from "react-native";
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

/** In points at the default text size. In a shorter window, the QR code comes before the details. */
const MIN_REGULAR_HEIGHT = 760;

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

function Heading({ ticket, isCompact }: { ticket: Ticket; isCompact: boolean }) {
  return (
    <Row justify="space-between" align="flex-start" style={styles.heading}>
      <Text
        role="heading"
        variant={isCompact ? "cardTitle" : "section"}
        numberOfLines={isCompact ? 2 : 3}
      >
        {ticket.event.title}
      </Text>
      <TicketStatusPill ticket={ticket} />
    </Row>
  );
}

function Details({ ticket, style }: { ticket: Ticket; style: ViewStyle }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={style}>
      <TicketEventInfo event={ticket.event} hasAddress />
      <Row align="flex-start" style={styles.values}>
        {ticket.holderName !== "" && (
          <LabelledValue label={t("wallet.ticket.holder")} value={ticket.holderName} />
        )}
        <LabelledValue label={t("wallet.ticket.type")} value={ticket.ticketTypeName} />
      </Row>
    </Stack>
  );
}

/** An SVG line, because iOS cannot dash a single border. */
function DashedDivider() {
  const { colors } = useTheme();
  return (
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
  );
}

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <Card isFlush>
      {!isCompact && (
        <Cover
          imageId={ticket.event.coverImageId}
          variant="cover"
          placeholderSize="large"
          style={styles.cover}
        />
      )}
      <Heading ticket={ticket} isCompact={isCompact} />
      {!isCompact && (
        <>
          <Details ticket={ticket} style={styles.details} />
          <DashedDivider />
        </>
      )}
      <TicketStub ticket={ticket} />
      {isCompact && (
        <>
          <DashedDivider />
          <Details ticket={ticket} style={styles.compactDetails} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 112 },
  heading: { padding: SPACING.lg, paddingBottom: 0 },
  details: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  compactDetails: { padding: SPACING.lg },
  values: { marginTop: SPACING.xs },
});
