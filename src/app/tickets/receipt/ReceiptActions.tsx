import { useNavigation } from "@react-navigation/native";
import type { Order } from "@tamani/domain";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TicketIcon from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { useContactSupport } from "@/lib/support";
import { useWalletTickets } from "@/lib/wallet/walletTickets";

export function ReceiptActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();
  const ticket = useWalletTickets().find(({ orderId }) => orderId === order.id);
  const ledgerParams = order.kind === "vote" &&
    order.receiptCode !== null && {
      competitionId: order.competitionId,
      receiptCode: order.receiptCode,
    };

  return (
    <>
      {ticket && (
        <Button
          icon={TicketIcon}
          label={t("common.openWallet")}
          onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
        />
      )}
      {ledgerParams && (
        <Button
          icon={ShieldCheck}
          label={t("history.receipt.checkVote")}
          onPress={() => navigation.navigate("Ledger", ledgerParams)}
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
        onPress={() => contactSupport(t("history.receipt.helpMessage", { orderId: order.id }))}
      />
    </>
  );
}
