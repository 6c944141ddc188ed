import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { SPACING } from "@/constants/layout";
import { FONTS, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/theme";
import { useInputStyles } from "../Field/useInputStyles";

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A framed text input with no visible label. Forms use `TextField`. */
export function Input({
  label,
  isInvalid,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors, isDark } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focusedFrame,
        isInvalid && inputStyles.invalidFrame,
        props.readOnly && styles.readOnly,
        frameStyle,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: "top" },
  readOnly: { opacity: 0.6 },
});
