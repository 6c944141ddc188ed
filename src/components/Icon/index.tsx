import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/contexts/theme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = "text", isFilled }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : "none"} />
    </View>
  );
}
