import { View } from "react-native";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
}

export function ProgressBar({ label, value, maxValue }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = maxValue > 0 ? Math.round(Math.min(1, value / maxValue) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: "stretch",
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: RADII.pill, backgroundColor: colors.brand },
}));
