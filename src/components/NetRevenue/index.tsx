import type { SalesTotals } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/format";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { Text } from "../Text";

/** The heading of a statistics card: gross sales minus refunds. */
export function NetRevenue({ totals }: { totals: Pick<SalesTotals, "grossXof" | "refundedXof"> }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const isNarrow = useIsWindowNarrow();
  return (
    <>
      <Text variant="metadata" color="secondaryText">
        {t("workspace.statistics.revenue")}
      </Text>
      <Text variant="title" color="price" numberOfLines={1} adjustsFontSizeToFit>
        {formatAmount(totals.grossXof - totals.refundedXof, isNarrow ? "F" : undefined)}
      </Text>
    </>
  );
}
