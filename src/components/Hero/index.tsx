import type { ImageVariant } from "@tamani/domain";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { Card } from "../Card";
import { Cover } from "../Cover";
import { Skeleton } from "../Skeleton";
import { Row } from "../Stack";

interface HeroProps {
  imageId: string | null;
  variant?: ImageVariant;
  placeholderIcon?: LucideIcon;
  /** Pills and buttons, spread along the top of the picture. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** An inset picture with a card that overlaps its lower edge. */
export function Hero({
  imageId,
  variant = "cover",
  placeholderIcon,
  overlay,
  children,
}: HeroProps) {
  return (
    <View>
      <Cover
        imageId={imageId}
        variant={variant}
        placeholderIcon={placeholderIcon}
        placeholderSize="large"
        style={styles.cover}
      >
        <Row justify="space-between" style={styles.overlay}>
          {overlay}
        </Row>
      </Cover>
      <Card isRaised style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

export function HeroSkeleton() {
  return (
    <View>
      <View style={styles.cover}>
        <Skeleton height="100%" radius={RADII.banner} />
      </View>
      <Card isRaised style={styles.card}>
        <Skeleton width="70%" height={20} />
        <Skeleton width="45%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: RADII.banner },
  overlay: { padding: SPACING.md },
  card: { marginTop: -SPACING.xl, marginHorizontal: SPACING.md, gap: SPACING.sm },
});
