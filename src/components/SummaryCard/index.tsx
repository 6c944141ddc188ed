import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { Card } from "../Card";
import { Cover } from "../Cover";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface SummaryCardProps {
  imageId: string | null;
  title: string;
  subtitle: string;
  accessory?: ReactNode;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

/** A thumbnail with a title and a subtitle: an event, an order or a competition in brief. */
export function SummaryCard({
  imageId,
  title,
  subtitle,
  accessory,
  onPress,
  children,
}: SummaryCardProps) {
  const card = (
    <Card style={styles.card}>
      <Row gap="md">
        <Cover imageId={imageId} style={styles.thumbnail} />
        <Stack gap="xs" isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
          {children}
        </Stack>
        {accessory}
      </Row>
    </Card>
  );
  return onPress ? (
    <Touchable label={`${title}, ${subtitle}`} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.button },
});
