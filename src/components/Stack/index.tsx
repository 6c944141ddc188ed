import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "@/constants/layout";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap = "md", align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = {
    gap: gap === "none" ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

/** Lays its children out horizontally. */
export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: "row", flexWrap: isWrapping ? "wrap" : "nowrap" }, style]}
      {...props}
    />
  );
}
