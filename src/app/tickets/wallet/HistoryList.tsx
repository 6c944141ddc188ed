import { useIsFocused } from "@react-navigation/native";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { useOrderHistory } from "@/lib/history/orderHistory";
import { useIsOnline } from "@/lib/network";
import { EmptyWallet } from "./EmptyWallet";
import { HistoryRow } from "./HistoryRow";

export function HistoryList() {
  const { t } = useTranslation();
  const query = useOrderHistory(useIsFocused());
  const isOnline = useIsOnline();
  const isOutdated =
    isOnline && query.data !== undefined && query.isError && !query.isFetchNextPageError;
  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryRow order={item} />}
      header={
        isOutdated && (
          <Notice
            tone="warning"
            message={t("history.refreshFailed")}
            action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
          />
        )
      }
      emptyState={
        <EmptyWallet
          icon={ReceiptText}
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
        />
      }
    />
  );
}
