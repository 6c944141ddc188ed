import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { Card } from "../Card";
import { Row, Stack } from "../Stack";

const OPACITY_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

/** A placeholder block. Compose blocks into the shape of the content that is loading. */
export function Skeleton({ width = "100%", height = 14, radius = RADII.input }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.track },
        !isMotionReduced && OPACITY_ANIMATION,
      ]}
    />
  );
}

/** The placeholder of a list of cards with a thumbnail and two lines. */
export function RowSkeletons({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Stack>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={56} height={56} radius={RADII.button} />
            <Stack gap="sm" isFlexible>
              <Skeleton width="75%" height={16} />
              <Skeleton width="50%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
