import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useTheme } from "@/contexts/theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: "center" | "right";
  /** Gives every digit the same width, so that a counter does not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONTS[weight] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
