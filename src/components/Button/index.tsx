import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { ColorName } from "@/constants/colors";
import { CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

const VARIANTS = {
  primary: { text: "onFill", fill: "action", border: "action" },
  secondary: { text: "text", fill: "card", border: "cardBorder" },
  destructive: { text: "onFill", fill: "errorFill", border: "errorFill" },
  link: { text: "link", fill: null, border: null },
  destructiveLink: { text: "error", fill: null, border: null },
} satisfies Record<string, { text: ColorName; fill: ColorName | null; border: ColorName | null }>;

/** A disabled label often gives the reason or a countdown, so it keeps its contrast. */
const DISABLED_VARIANTS = {
  filled: { text: "secondaryText", fill: "track", border: "track" },
  link: { text: "secondaryText", fill: null, border: null },
} as const;

export const BUTTON_FRAME = {
  minHeight: CONTROL_HEIGHT,
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: SPACING.sm,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.sm,
  borderRadius: RADII.button,
} as const;

export interface ButtonProps extends Pick<
  TouchableProps,
  "label" | "isDisabled" | "style" | "aria-label"
> {
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const disabledVariant = DISABLED_VARIANTS[VARIANTS[variant].fill ? "filled" : "link"];
  const { text, fill, border } = isDisabled && !isLoading ? disabledVariant : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill
          ? { backgroundColor: colors[fill], borderColor: colors[border], borderWidth: 1 }
          : styles.link,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <Text variant={isCompact ? "label" : "control"} weight="bold" color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...BUTTON_FRAME, opacity: 1 },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  link: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: 0 },
});
