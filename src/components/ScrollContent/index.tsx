import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { PullToRefresh } from "../PullToRefresh";

interface ScrollContentProps {
  onRefresh?: () => unknown;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling column of cards inside a `Screen`. */
export function ScrollContent({ onRefresh, ref, children }: ScrollContentProps) {
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
