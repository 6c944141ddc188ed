import type { Ticket } from "@tamani/domain";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { THEMES } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { ColorSchemeContext } from "@/contexts/theme";
import { EntryCode, TicketQrCode } from "./TicketCodes";

const MAX_HEIGHT_RATIO = 0.55;

interface EnlargedCodeProps {
  ticket: Ticket;
  isOpen: boolean;
  onClose: () => void;
}

/** The QR code across a white screen, for a scanner that struggles with the small one. */
export function EnlargedCode({ ticket, isOpen, onClose }: EnlargedCodeProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Modal visible={isOpen} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ColorSchemeContext value="light">
        <StatusBar style="dark" />
        <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="section" align="center" numberOfLines={2}>
              {ticket.event.title}
            </Text>
            <Text color="secondaryText" align="center">
              {[ticket.ticketTypeName, ticket.holderName].filter(Boolean).join(" · ")}
            </Text>
            <TicketQrCode ticket={ticket} size={Math.min(width, height * MAX_HEIGHT_RATIO)} />
            <EntryCode ticket={ticket} />
            <Text color="secondaryText" align="center">
              {t("wallet.ticket.showAtDoor")}
            </Text>
          </ScrollView>
          <Button
            variant="secondary"
            label={t("common.close")}
            onPress={onClose}
            style={styles.close}
          />
        </View>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: THEMES.light.colors.white },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  close: { margin: SPACING.md },
});
