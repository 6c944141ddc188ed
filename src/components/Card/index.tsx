import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { RADII, RAISED_SHADOW, SPACING } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/contexts/theme";
import { Row } from "../Stack";
import { Text } from "../Text";

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** Draws a heavier border in a status colour. */
  borderColor?: ColorName;
  isRaised?: boolean;
  /** Removes the padding and the gap, for covers and list rows. */
  isFlush?: boolean;
}

export function Card({
  title,
  accessory,
  borderColor,
  isRaised,
  isFlush,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        isRaised && styles.raised,
        borderColor && { borderWidth: 2, borderColor: colors[borderColor] },
        style,
      ]}
      {...props}
    >
      {title !== undefined && (
        <Row justify="space-between">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: "hidden" },
  raised: { boxShadow: RAISED_SHADOW },
}));
