import { StackActions, useNavigation } from "@react-navigation/native";
import type { TicketOrder } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { OrderOutcomeCard } from "@/components/OrderOutcomeCard";
import { PendingPaymentCard } from "@/components/PendingPaymentCard";
import { CheckPaymentButton } from "@/components/PendingPaymentCard/CheckPaymentButton";
import { StepStrip } from "@/components/StepStrip";
import { SummaryCard } from "@/components/SummaryCard";
import { useFormat } from "@/lib/format";
import { useMarkOutcomeShown } from "@/lib/orders/attempts";
import type { OrderQuery } from "@/lib/orders/order";
import { getOrderOutcome, isRetryable } from "@/lib/orders/outcome";
import { PaidCard } from "./PaidCard";

export function TicketOrderStatus({ order, query }: { order: TicketOrder; query: OrderQuery }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const outcome = getOrderOutcome(order);
  const isWaiting = order.status === "pending" && outcome === null;
  useMarkOutcomeShown(order.id, outcome !== null && order.status !== "pending");

  function editOrder() {
    const { eventId, ticketTypeId, quantity } = order;
    const params = { eventId, ticketTypeId, quantity: String(quantity) };
    navigation.dispatch(StackActions.replace("Checkout", params));
  }

  return (
    <>
      {(isWaiting || isRetryable(order)) && <StepStrip step="payment" />}
      {isWaiting && order.operator && (
        <PendingPaymentCard
          order={order}
          operator={order.operator}
          clockOffsetMs={query.clockOffsetMs}
          note={t("payment.reserved", { count: order.quantity })}
          lastInstruction={t("payment.ticketsAppear", { count: order.quantity })}
        />
      )}
      {order.status === "paid" && <PaidCard order={order} />}
      {outcome && (
        <OrderOutcomeCard
          order={order}
          outcome={outcome}
          onRetried={({ id }) =>
            navigation.dispatch(StackActions.replace("Payment", { orderId: id }))
          }
          onEdit={editOrder}
        />
      )}
      <SummaryCard
        imageId={order.coverImageId}
        title={order.title}
        subtitle={`${order.quantity} × ${order.itemName} · ${formatTime(order.eventStartsAt, order.timeZone, "shortDate")}`}
      />
      {order.isPaymentStarted && (isWaiting || outcome === "EXPIRED") && (
        <CheckPaymentButton query={query} />
      )}
    </>
  );
}
