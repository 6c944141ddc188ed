import { useNavigation } from "@react-navigation/native";
import type { Order } from "@tamani/domain";
import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Gauge from "lucide-react-native/icons/gauge";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import TimerOff from "lucide-react-native/icons/timer-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import Wallet from "lucide-react-native/icons/wallet";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { useOrderAttempts } from "@/lib/orders/attempts";
import { isRetryable, type OrderOutcome } from "@/lib/orders/outcome";
import { useSubmitOrder } from "@/lib/orders/submitOrder";
import { playHaptic } from "@/services/haptics";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";
import { StateCard } from "../StateCard";

const APPEARANCES: Record<
  OrderOutcome,
  { icon: LucideIcon; tone: "error" | "warning" | "success" }
> = {
  DECLINED: { icon: CircleX, tone: "error" },
  INSUFFICIENT_FUNDS: { icon: Wallet, tone: "error" },
  LIMIT_REACHED: { icon: Gauge, tone: "error" },
  ACCOUNT_NOT_USABLE: { icon: Ban, tone: "error" },
  PROMPT_TIMED_OUT: { icon: TimerOff, tone: "warning" },
  OPERATOR_UNAVAILABLE: { icon: CloudOff, tone: "warning" },
  EXPIRED: { icon: TimerOff, tone: "warning" },
  CANCELLED_DURING_PAYMENT: { icon: Ban, tone: "warning" },
  UNDER_REVIEW: { icon: ShieldAlert, tone: "warning" },
  REFUND_LATE_PAYMENT: { icon: Undo2, tone: "warning" },
  REFUND_CANCELLED: { icon: Undo2, tone: "warning" },
  REFUNDED: { icon: CircleCheck, tone: "success" },
  CANCELLED: { icon: Ban, tone: "warning" },
};

/** A retry with the same account would fail again. */
const ACCOUNT_OUTCOMES: OrderOutcome[] = ["LIMIT_REACHED", "ACCOUNT_NOT_USABLE"];

interface OrderOutcomeCardProps {
  order: Order;
  outcome: OrderOutcome;
  /** Receives the new order that a retry created. */
  onRetried: (order: Order) => void;
  /** Returns to the order's form. */
  onEdit: () => void;
}

/** Says why an order was not delivered, what became of the money, and what to do next. */
export function OrderOutcomeCard({ order, outcome, onRetried, onEdit }: OrderOutcomeCardProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const attempt = useOrderAttempts().find(({ orderId }) => orderId === order.id);
  const { submitOrder, isSubmitting, error } = useSubmitOrder({ onCreated: onRetried });
  const { icon, tone } = APPEARANCES[outcome];
  const values = {
    amount: formatAmount(order.amountXof),
    operator: order.operator && t(`common.operators.${order.operator}`),
  };

  useEffect(() => playHaptic(tone), [tone]);

  function getActions() {
    if (!isRetryable(order)) {
      const openReceipt = () => navigation.navigate("Receipt", { orderId: order.id });
      return { action: { label: t("payment.openReceipt"), onPress: openReceipt } };
    }
    const retryAction = {
      label: t("common.retry"),
      isLoading: isSubmitting,
      isDisabled: !isOnline,
    };
    // An order that was placed on another device has no stored values to repeat.
    if (!attempt) return { action: { ...retryAction, onPress: onEdit } };
    const repeatAction = { ...retryAction, onPress: () => submitOrder(attempt.values) };
    const editAction = { label: t("payment.editOrder"), onPress: onEdit };
    return ACCOUNT_OUTCOMES.includes(outcome)
      ? { action: editAction, secondaryAction: repeatAction }
      : { action: repeatAction, secondaryAction: editAction };
  }

  return (
    <StateCard
      icon={icon}
      tone={tone}
      borderColor={tone}
      title={t(`payment.outcomes.${outcome}.title`, values)}
      message={t(`payment.outcomes.${outcome}.message`, values)}
      {...getActions()}
    >
      {outcome === "EXPIRED" && order.isPaymentStarted && (
        <Notice tone="info" message={t("payment.latePayment")} />
      )}
      {isRetryable(order) && !isOnline && <Notice tone="warning" message={t("checkout.offline")} />}
      <ErrorNotice error={error} />
    </StateCard>
  );
}
