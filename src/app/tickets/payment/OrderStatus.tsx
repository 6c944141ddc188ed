import { StackActions, useNavigation } from "@react-navigation/native";
import type { Order } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { OrderOutcomeCard } from "@/components/OrderOutcomeCard";
import { PendingPaymentCard } from "@/components/PendingPaymentCard";
import { CheckPaymentButton } from "@/components/PendingPaymentCard/CheckPaymentButton";
import { StepStrip } from "@/components/StepStrip";
import { SummaryCard } from "@/components/SummaryCard";
import { formatOrderItem } from "@/lib/history/orderDisplay";
import { useMarkOutcomeShown } from "@/lib/orders/attempts";
import type { OrderQuery } from "@/lib/orders/order";
import { getOrderOutcome, isRetryable } from "@/lib/orders/outcome";
import { useTicketSummaryFormat } from "@/lib/wallet/ticketSummary";
import { VoteCountedCard } from "../../voting/voteStatus/VoteCountedCard";
import { PaidCard } from "./PaidCard";

/** What the screen does differently for tickets and for votes. */
function useKindDetails(order: Order) {
  const { t } = useTranslation();
  const formatSummary = useTicketSummaryFormat();
  const { quantity: count } = order;
  if (order.kind === "vote") {
    const { competitionId, contestantId } = order;
    return {
      note: t("voting.pending.note", { count }),
      lastInstruction: t("voting.pending.lastInstruction"),
      subtitle: formatOrderItem(t, order),
      paidCard: <VoteCountedCard order={order} />,
      editAction: StackActions.popTo("Competition", { competitionId, contestantId }),
    };
  }
  const { eventId, ticketTypeId, eventStartsAt, timeZone } = order;
  return {
    note: t("payment.reserved", { count }),
    lastInstruction: t("payment.ticketsAppear", { count }),
    subtitle: formatSummary(formatOrderItem(t, order), { startsAt: eventStartsAt, timeZone }),
    paidCard: <PaidCard order={order} />,
    editAction: StackActions.replace("Checkout", {
      eventId,
      ticketTypeId,
      quantity: String(count),
    }),
  };
}

export function OrderStatus({ order, query }: { order: Order; query: OrderQuery }) {
  const { note, lastInstruction, subtitle, paidCard, editAction } = useKindDetails(order);
  const navigation = useNavigation();
  const outcome = getOrderOutcome(order);
  const isWaiting = order.status === "pending" && outcome === null;
  useMarkOutcomeShown(order.id, outcome !== null && order.status !== "pending");

  return (
    <>
      {order.kind === "ticket" && (isWaiting || isRetryable(order)) && <StepStrip step="payment" />}
      {isWaiting && order.operator && (
        <PendingPaymentCard
          order={order}
          operator={order.operator}
          clockOffsetMs={query.clockOffsetMs}
          note={note}
          lastInstruction={lastInstruction}
        />
      )}
      {order.status === "paid" && paidCard}
      {outcome && (
        <OrderOutcomeCard
          order={order}
          outcome={outcome}
          onRetried={({ id }) =>
            navigation.dispatch(StackActions.replace("Payment", { orderId: id }))
          }
          onEdit={() => navigation.dispatch(editAction)}
        />
      )}
      <SummaryCard imageId={order.coverImageId} title={order.title} subtitle={subtitle} />
      {order.isPaymentStarted && (isWaiting || outcome === "EXPIRED") && (
        <CheckPaymentButton query={query} />
      )}
    </>
  );
}
