import type { StaticScreenProps } from "@react-navigation/native";
import { getErrorCode } from "@tamani/domain";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { useReceipt } from "@/lib/history/orderHistory";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";
import { ReceiptActions } from "./ReceiptActions";
import { ReceiptCards, ReceiptSkeleton } from "./ReceiptCards";

/** A malformed link is refused as an invalid request. */
const NOT_FOUND_CODES = ["NOT_FOUND", "INVALID_REQUEST"];

export function ReceiptPage({ route }: StaticScreenProps<{ orderId: string }>) {
  const { t } = useTranslation();
  const openWallet = useOpenWallet();
  const query = useReceipt(route.params.orderId);
  const isNotFound = NOT_FOUND_CODES.includes(getErrorCode(query.error));
  return (
    <Screen
      header={<ScreenHeader title={t("history.receipt.title")} />}
      footer={query.data && !isNotFound && <ReceiptActions order={query.data.order} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {isNotFound ? (
          <StateCard
            icon={ReceiptText}
            tone="neutral"
            title={t("history.receipt.notFoundTitle")}
            message={t("history.receipt.notFoundMessage")}
            action={{
              label: t("history.receipt.openHistory"),
              onPress: () => openWallet("history"),
            }}
          />
        ) : (
          <QueryView query={query} skeleton={<ReceiptSkeleton />}>
            {(receipt) => (
              <>
                <ReceiptCards receipt={receipt} />
                {query.isPartial && !query.isFetching && receipt.order.operator && (
                  <Notice tone="info" message={t("history.receipt.partial")} />
                )}
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
