import { formatCode, formatPhoneNumber } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { OrderStatusPill } from "@/components/OrderStatusPill";
import { RowSkeletons, Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/layout";
import { useSettings } from "@/contexts/settings";
import { useFormat } from "@/lib/format";
import { formatOrderItem, getDisplayStatus } from "@/lib/history/orderDisplay";
import type { Receipt } from "@/lib/history/orderHistory";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { formatZonedTime } from "@/lib/wallet/zonedTime";

export function ReceiptCards({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const { formatPrice } = useFormat();
  const amountVariant = useIsWindowNarrow() ? "title" : "display";
  const { order, payerPhone, operatorReference } = receipt;
  const details = [
    [
      "date",
      formatZonedTime(order.paidAt ?? order.createdAt, order.timeZone, "dateTimeWithYear", locale),
    ],
    ["operator", order.operator && t(`common.operators.${order.operator}`)],
    ["payerPhone", payerPhone && formatPhoneNumber(payerPhone)],
    ["operatorReference", operatorReference],
    ["voteReceipt", order.kind === "vote" && order.receiptCode && formatCode(order.receiptCode)],
    ["orderReference", order.id],
  ] as const;

  return (
    <>
      <Card style={styles.outcome}>
        <View>
          <OrderStatusPill order={order} />
        </View>
        <Text variant={amountVariant} color="price" numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(order.amountXof)}
        </Text>
        <Text color="secondaryText" align="center">
          {order.refundReason && `${t(`history.refundReasons.${order.refundReason}`)} `}
          {t(`history.explanations.${getDisplayStatus(order)}`)}
        </Text>
      </Card>
      <SummaryCard
        imageId={order.coverImageId}
        title={order.title}
        subtitle={formatOrderItem(t, order)}
      />
      <Card title={t("history.receipt.details")}>
        {details.map(([name, value]) =>
          value ? (
            <DetailRow key={name} label={t(`history.receipt.${name}`)} value={value} />
          ) : null,
        )}
      </Card>
    </>
  );
}

export function ReceiptSkeleton() {
  return (
    <Stack>
      <Card style={styles.outcome}>
        <Skeleton width={72} height={24} />
        <Skeleton width="60%" height={38} />
        <Skeleton width="80%" />
      </Card>
      <RowSkeletons rowCount={1} />
      <Card>
        <Skeleton width="30%" height={20} />
        <Skeleton />
        <Skeleton />
        <Skeleton />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.xl },
});
