import { createEntryCode, createQrPayload, formatCode, type Ticket } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";

/** The standard asks for 4 blank modules on each side, and a ticket's code is 33 modules wide. */
const QUIET_ZONE_RATIO = 4 / 33;

/** Black on white in both themes. `size` includes the quiet zone. */
export function TicketQrCode({ ticket, size }: { ticket: Ticket; size: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t("wallet.ticket.qrCode")} style={styles.qrCode}>
      <QRCode
        value={createQrPayload(ticket.id, ticket.qrSecret)}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

export function EntryCode({ ticket }: { ticket: Ticket }) {
  return (
    <Text variant="cardTitle" isTabular selectable style={styles.entryCode}>
      {formatCode(createEntryCode(ticket.id, ticket.qrSecret))}
    </Text>
  );
}

const styles = StyleSheet.create({
  qrCode: { borderRadius: RADII.button, overflow: "hidden" },
  entryCode: { letterSpacing: 2 },
});
