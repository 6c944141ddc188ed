import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { RowSkeletons } from "../Skeleton";
import { StateCard } from "../StateCard";

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data when there is any, even stale; otherwise the offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <RowSkeletons />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return (
      <StateCard
        icon={WifiOff}
        tone="neutral"
        title={t("common.offlineTitle")}
        message={t("common.offlineMessage")}
      />
    );
  if (query.error) {
    return (
      <StateCard
        icon={CloudAlert}
        tone="error"
        title={t("common.errorTitle")}
        message={formatError(query.error)}
        action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      {skeleton}
    </View>
  );
}
