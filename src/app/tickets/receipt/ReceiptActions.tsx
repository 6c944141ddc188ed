import { useNavigation } from "@react-navigation/native";
import type { Order } from "@tamani/domain";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import TicketIcon from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { useRuntime } from "@/contexts/runtime";
import { useToast } from "@/contexts/toast";
import { useWalletTickets } from "@/lib/wallet/walletTickets";

export function ReceiptActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { supportUrl } = useRuntime();
  const ticket = useWalletTickets().find(({ orderId }) => orderId === order.id);

  function contactSupport() {
    const message = t("history.receipt.helpMessage", { orderId: order.id });
    Linking.openURL(supportUrl.replace("{message}", encodeURIComponent(message))).catch(() =>
      showToast(t("history.receipt.helpFailed")),
    );
  }

  return (
    <>
      {ticket && (
        <Button
          icon={TicketIcon}
          label={t("common.openWallet")}
          onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
        />
      )}
      {order.status === "pending" && (
        <Button
          label={t("history.receipt.followPayment")}
          onPress={() => navigation.navigate("Payment", { orderId: order.id })}
        />
      )}
      <Button
        variant="secondary"
        icon={LifeBuoy}
        label={t("history.receipt.help")}
        onPress={contactSupport}
      />
    </>
  );
}
