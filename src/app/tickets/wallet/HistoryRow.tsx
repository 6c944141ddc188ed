import { useNavigation } from "@react-navigation/native";
import type { Order } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { OrderStatusPill } from "@/components/OrderStatusPill";
import { Row } from "@/components/Stack";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useFormat } from "@/lib/format";
import { formatOrderItem, getDisplayStatus } from "@/lib/history/orderDisplay";

export function HistoryRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice, formatTime } = useFormat();
  const navigation = useNavigation();
  const date = formatTime(order.createdAt, order.timeZone, "dateWithYear");
  const dateAndOperator = order.operator
    ? `${date} · ${t(`common.operators.${order.operator}`)}`
    : date;
  const amount = formatPrice(order.amountXof);
  const status = t(`history.statuses.${getDisplayStatus(order)}`);
  const routeName = order.status === "pending" ? "Payment" : "Receipt";
  return (
    <Touchable
      label={`${order.title}, ${formatOrderItem(t, order)}, ${dateAndOperator}, ${amount}, ${status}`}
      onPress={() => navigation.navigate(routeName, { orderId: order.id })}
    >
      <SummaryCard
        imageId={order.coverImageId}
        title={order.title}
        subtitle={formatOrderItem(t, order)}
      >
        <Text variant="caption" color="secondaryText">
          {dateAndOperator}
        </Text>
        <Row justify="space-between" gap="xs" isWrapping>
          <Text variant="control" color="price" numberOfLines={1}>
            {amount}
          </Text>
          <OrderStatusPill order={order} />
        </Row>
      </SummaryCard>
    </Touchable>
  );
}
