import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "@/contexts/theme";
import { useIsOnline } from "@/lib/network";

interface PullToRefreshProps extends Partial<RefreshControlProps> {
  onRefresh: () => unknown;
}

/** Spins until `onRefresh` settles. Android passes the scroll view in through the other props. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
      progressBackgroundColor={colors.card}
    />
  );
}
