import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { IconButton } from "../IconButton";
import { InputScrollView } from "../InputScrollView";
import { Row } from "../Stack";
import { Text } from "../Text";

const SLIDE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 64 }] } },
  animationDuration: 200,
  animationTimingFunction: "ease-out" as const,
};

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet whose content scrolls and stays above the keyboard. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            !isMotionReduced && SLIDE_ANIMATION,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="price">
              {title}
            </Text>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </Row>
          <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, outlineStyle: "solid", outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
  },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
