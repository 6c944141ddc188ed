import { useCallback, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, RAISED_SHADOW, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { ToastContext } from "@/contexts/toast";
import { Text } from "../Text";

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and the floating action bar. */
const BOTTOM_OFFSET = 104;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener("keyboardDidHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + Math.max(BOTTOM_OFFSET, useKeyboardHeight() + SPACING.lg);
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom }]}>
          <Text variant="label" color="card">
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: RAISED_SHADOW,
    pointerEvents: "none",
  },
}));
