import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { OfflineBanner } from "./OfflineBanner";

interface ScreenProps {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays in place below the content and above the keyboard. */
  footer?: ReactNode;
  hasOfflineBanner?: boolean;
  /** A `ScrollContent` or a `PagedList`. */
  children: ReactNode;
}

/** The page gradient, safe areas, keyboard avoidance and offline banner of every screen. */
export function Screen({ header, footer, hasOfflineBanner = true, children }: ScreenProps) {
  const { colors, pageGradientStops } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <LinearGradient
      colors={[colors.pageTop, colors.pageMiddle, colors.pageBottom]}
      locations={pageGradientStops}
      style={[styles.fill, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}
    >
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: insets.top + SPACING.sm }]}
      >
        {hasOfflineBanner && <OfflineBanner />}
        {header && <View style={styles.header}>{header}</View>}
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
});
