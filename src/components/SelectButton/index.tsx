import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { useInputStyles } from "../Field/useInputStyles";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

interface SelectButtonProps extends TouchableProps {
  /** The current choice, or a placeholder when `isEmpty`. */
  text: string;
  isEmpty?: boolean;
  isInvalid?: boolean;
  icon?: LucideIcon;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  text,
  isEmpty,
  isInvalid,
  icon = ChevronDown,
  style,
  ...props
}: SelectButtonProps) {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      label={`${label}, ${text}`}
      style={[inputStyles.frame, isInvalid && inputStyles.invalidFrame, styles.button, style]}
      {...props}
    >
      <Text
        variant="control"
        weight="regular"
        color={isEmpty ? "secondaryText" : "text"}
        numberOfLines={2}
      >
        {text}
      </Text>
      <Icon icon={icon} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "space-between", gap: SPACING.xs, paddingVertical: SPACING.xs },
});
