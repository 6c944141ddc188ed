import type { Ticket } from "@tamani/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { useFormat } from "@/lib/format";
import { EnlargedCode } from "./EnlargedCode";
import { EntryCode, TicketQrCode } from "./TicketCodes";

const QR_CODE_SIZE = 224;

function ValidStub({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <Stack gap="sm" align="center" style={styles.stub}>
      <Touchable label={t("wallet.ticket.enlarge")} onPress={() => setIsEnlarged(true)}>
        <TicketQrCode ticket={ticket} size={QR_CODE_SIZE} />
      </Touchable>
      <EntryCode ticket={ticket} />
      <Row gap="xs">
        <Icon icon={CircleCheck} size={14} color="success" />
        <Text variant="caption" color="secondaryText">
          {t("wallet.ticket.availableOffline")}
        </Text>
      </Row>
      <EnlargedCode ticket={ticket} isOpen={isEnlarged} onClose={() => setIsEnlarged(false)} />
    </Stack>
  );
}

/** Keeps the entry code, with which door staff can look the ticket up in a dispute. */
function InvalidStub({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isUsed = ticket.status === "used";
  return (
    <Stack gap="sm" align="center" style={[styles.stub, styles.invalidStub]}>
      <IconBadge
        icon={isUsed ? TicketCheck : TicketX}
        tone={isUsed ? "warning" : "error"}
        size={88}
      />
      <Text variant="cardTitle" align="center">
        {t(isUsed ? "wallet.ticket.usedTitle" : "wallet.ticket.cancelledTitle")}
      </Text>
      <Text color="secondaryText" align="center">
        {!isUsed && t("wallet.ticket.cancelledMessage")}
        {isUsed &&
          ticket.usedAt !== null &&
          t("wallet.ticket.usedMessage", {
            time: formatTime(ticket.usedAt, ticket.event.timeZone, "shortDateTime"),
          })}
      </Text>
      <EntryCode ticket={ticket} />
    </Stack>
  );
}

/** The ticket's codes, or the reason why it no longer admits. */
export function TicketStub({ ticket }: { ticket: Ticket }) {
  return ticket.status === "valid" ? (
    <ValidStub ticket={ticket} />
  ) : (
    <InvalidStub ticket={ticket} />
  );
}

const styles = StyleSheet.create({
  stub: { padding: SPACING.lg },
  invalidStub: { paddingVertical: SPACING.xxl },
});
