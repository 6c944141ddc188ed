import type { ReactNode, Ref } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { SPACING } from "@/constants/layout";
import { InputScrollView } from "../InputScrollView";
import { PullToRefresh } from "../PullToRefresh";

interface ScrollContentProps {
  onRefresh?: () => unknown;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling column of cards inside a `Screen`. */
export function ScrollContent({ onRefresh, ref, children }: ScrollContentProps) {
  return (
    <InputScrollView
      ref={ref}
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </InputScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
