import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { Icon } from "../Icon";

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone = "brand", size = 40 }: IconBadgeProps) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={text} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, alignItems: "center", justifyContent: "center" },
});
