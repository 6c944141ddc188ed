import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { TONES } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { Icon } from "../Icon";
import { Row } from "../Stack";
import { Text } from "../Text";

/** "overlay" and "live" are for pills on a picture. */
const PILL_TONES = {
  ...TONES,
  overlay: { text: "onFill", fill: "overlay" },
  live: { text: "onFill", fill: "errorFill" },
} as const;

interface PillProps {
  label: string;
  tone: keyof typeof PILL_TONES;
  icon?: LucideIcon;
}

export function Pill({ label, tone, icon }: PillProps) {
  const { colors } = useTheme();
  const { text, fill } = PILL_TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={12} color={text} />}
      <Text variant="pill" color={text} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    borderRadius: RADII.pill,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
