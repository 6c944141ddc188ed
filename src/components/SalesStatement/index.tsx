import type { SalesTotals } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/format";
import { Card } from "../Card";
import { DetailRow } from "../DetailRow";
import { Divider } from "../Divider";
import { Row } from "../Stack";
import { Text } from "../Text";

interface SalesStatementProps {
  totals: Pick<SalesTotals, "grossXof" | "refundedXof">;
}

/** Gross sales, refunds and the net amount. */
export function SalesStatement({ totals: { grossXof, refundedXof } }: SalesStatementProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const netXof = grossXof - refundedXof;
  return (
    <Card title={t("workspace.sales.statement")}>
      <DetailRow label={t("workspace.sales.gross")} value={formatAmount(grossXof)} />
      <DetailRow
        label={t("workspace.sales.refunds")}
        value={`${refundedXof > 0 ? "−" : ""}${formatAmount(refundedXof)}`}
      />
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text weight="bold">{t("workspace.sales.net")}</Text>
        <Text variant="price" color="price">
          {formatAmount(netXof)}
        </Text>
      </Row>
      {netXof > 0 && (
        <Text variant="caption" color="secondaryText">
          {t("workspace.sales.payout")}
        </Text>
      )}
    </Card>
  );
}
