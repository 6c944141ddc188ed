import { useNavigation } from "@react-navigation/native";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { isAttemptOpen, useOrderAttempts } from "@/lib/orders/attempts";
import { useOrder } from "@/lib/orders/order";

function PendingOrderNotice({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: order } = useOrder(orderId);
  // An order that has not loaded counts as pending: the warning matters most on a bad network.
  if (order !== undefined && order?.status !== "pending") return null;
  return (
    <Notice
      tone="warning"
      icon={Timer}
      title={t("checkout.pendingTitle")}
      message={t("checkout.pendingMessage")}
      action={{
        label: t("checkout.openPending"),
        onPress: () => navigation.navigate("Payment", { orderId }),
      }}
    />
  );
}

/** Warns about each order for `eventId` that can still be debited. */
export function PendingOrderNotices({ eventId }: { eventId: string }) {
  return useOrderAttempts()
    .filter(isAttemptOpen)
    .filter(({ values }) => values.item.eventId === eventId)
    .map(({ orderId }) => <PendingOrderNotice key={orderId} orderId={orderId} />);
}
