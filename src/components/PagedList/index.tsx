import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { Button } from "../Button";
import { PullToRefresh } from "../PullToRefresh";
import { QueryView, type QueryState } from "../QueryView";

interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "renderItem" | "keyExtractor" | "getItemType" | "extraData"
> {
  query: PagedQueryState<Item>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with its loading, empty, error and offline states, refresh and paging. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton,
  header,
  ...props
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (hasNextPage && !isFetching) fetchNextPage?.();
  }

  const footer =
    isFetchNextPageError && !isFetching ? (
      <Button variant="link" label={t("common.retry")} onPress={loadNextPage} />
    ) : (
      <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} />
    );

  return (
    <FlashList
      ref={listRef}
      data={data}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => !hasNextPage && emptyState}
        </QueryView>
      }
      ListFooterComponent={hasNextPage ? <View style={styles.footer}>{footer}</View> : null}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Rows inserted at the top must come into view rather than keep the old first row in place.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  footer: { paddingVertical: SPACING.lg },
});
