import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { getErrorCode, type TicketOrder } from "@tamani/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { StateCard } from "@/components/StateCard";
import { useTheme } from "@/contexts/theme";
import { useToast } from "@/contexts/toast";
import { useIsOnline } from "@/lib/network";
import { useMarkOutcomeShown } from "@/lib/orders/attempts";
import { useOrderTickets } from "@/lib/wallet/orderTickets";
import { playHaptic } from "@/services/haptics";

/** The operator's return link can open Payment above a Ticket that is already showing. */
const REPLACED_ROUTES = ["Checkout", "Payment", "Ticket"];

/** Shows until the order's tickets are stored on the device, then opens the first one. */
export function PaidCard({ order }: { order: TicketOrder }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { data: tickets, error, refetch } = useOrderTickets(order.id);
  const firstTicketId = tickets?.[0]?.id;
  const areTicketsMoved = getErrorCode(error) === "NOT_FOUND";
  useMarkOutcomeShown(order.id, tickets !== undefined || areTicketsMoved);

  const openTicket = useEffectEvent((ticketId: string) => {
    playHaptic("success");
    showToast(t("payment.ticketsReady", { count: order.quantity }));
    navigation.dispatch((state) => {
      const keptRoutes = state.routes.filter(({ name }) => !REPLACED_ROUTES.includes(name));
      const routes = [...keptRoutes, { name: "Ticket", params: { ticketId } }];
      return CommonActions.reset({ ...state, routes, index: keptRoutes.length });
    });
  });

  useEffect(() => {
    if (firstTicketId && isFocused) openTicket(firstTicketId);
  }, [firstTicketId, isFocused]);

  if (areTicketsMoved) {
    return (
      <StateCard
        icon={CircleCheck}
        tone="success"
        borderColor="success"
        title={t("payment.confirmedTitle")}
        message={t("payment.ticketsMoved")}
        action={{
          label: t("payment.openReceipt"),
          onPress: () => navigation.navigate("Receipt", { orderId: order.id }),
        }}
      />
    );
  }
  return (
    <StateCard
      icon={Download}
      tone="info"
      borderColor="link"
      title={t("payment.savingTitle", { count: order.quantity })}
      message={t("payment.savingMessage")}
      action={error ? { label: t("common.retry"), onPress: () => void refetch() } : undefined}
    >
      {!isOnline && <Notice tone="warning" message={t("payment.savingOffline")} />}
      {isOnline && !error && <ActivityIndicator color={colors.link} />}
      <ErrorNotice error={error} />
    </StateCard>
  );
}
