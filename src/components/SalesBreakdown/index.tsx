import { operatorSchema, type SalesTotals } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "@/lib/format";
import { Card } from "../Card";
import { ProgressBar } from "../ProgressBar";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

interface SalesBreakdownProps {
  title: string;
  /** `byItem` or `byOperator` of the sales totals. */
  totals: SalesTotals["byItem"];
  /** The keys of `totals` to show. One without sales shows zero. */
  items: { id: string; name: string; caption?: string }[];
}

/** The net revenue of each item as a horizontal bar, highest first. */
export function SalesBreakdown({ title, totals, items }: SalesBreakdownProps) {
  const { formatAmount } = useFormat();
  const rows = items
    .map((item) => {
      const total = totals[item.id];
      return { ...item, netXof: total ? total.grossXof - total.refundedXof : 0 };
    })
    .sort((left, right) => right.netXof - left.netXof);
  return (
    <Card title={title}>
      {rows.map(({ id, name, caption, netXof }) => (
        <Stack key={id} gap="sm">
          <Row justify="space-between" align="flex-end">
            <Text variant="metadata" color="secondaryText">
              {caption === undefined ? name : `${name} · ${caption.replaceAll(" ", "\u00a0")}`}
            </Text>
            <Text variant="label" weight="bold" style={styles.amount}>
              {formatAmount(netXof, "F")}
            </Text>
          </Row>
          <ProgressBar label={name} value={netXof} maxValue={rows[0]?.netXof ?? 0} />
        </Stack>
      ))}
    </Card>
  );
}

/** The net revenue of each operator that has been used; nothing before the first payment. */
export function OperatorBreakdown({ totals }: { totals: SalesTotals["byOperator"] }) {
  const { t } = useTranslation();
  const items = operatorSchema.options
    .filter((operator) => operator in totals)
    .map((operator) => ({ id: operator, name: t(`common.operators.${operator}`) }));
  if (items.length === 0) return null;
  return <SalesBreakdown title={t("workspace.sales.byOperator")} totals={totals} items={items} />;
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
