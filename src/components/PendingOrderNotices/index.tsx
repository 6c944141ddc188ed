import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { isAttemptOpen, useOrderAttempts } from "@/lib/orders/attempts";
import { useOrder } from "@/lib/orders/order";
import { Notice } from "../Notice";

interface PendingOrderNoticesProps {
  /** The id of an event or a competition. */
  subjectId: string;
  onOpen: (orderId: string) => void;
}

function PendingOrderNotice({ orderId, onPress }: { orderId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { data: order } = useOrder(orderId);
  // An order that has not loaded counts as pending: the warning matters most on a bad network.
  if (order !== undefined && order?.status !== "pending") return null;
  return (
    <Notice
      tone="warning"
      icon={Timer}
      title={t("checkout.pendingTitle")}
      message={t("checkout.pendingMessage")}
      action={{ label: t("checkout.openPending"), onPress }}
    />
  );
}

/** Warns about each order for `subjectId` that can still be debited. */
export function PendingOrderNotices({ subjectId, onOpen }: PendingOrderNoticesProps) {
  return useOrderAttempts()
    .filter(isAttemptOpen)
    .filter(
      ({ values: { item } }) =>
        subjectId === (item.kind === "ticket" ? item.eventId : item.competitionId),
    )
    .map(({ orderId }) => (
      <PendingOrderNotice key={orderId} orderId={orderId} onPress={() => onOpen(orderId)} />
    ));
}
