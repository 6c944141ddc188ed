import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 150;

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" isFlexible>
        <Text weight="semibold">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: "transform",
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.white },
}));
