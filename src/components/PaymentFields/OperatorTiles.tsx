import type { Operator } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { OperatorBadge } from "../OperatorBadge";
import { Skeleton } from "../Skeleton";
import { Row } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const TILE_HEIGHT = 60;

interface OperatorTilesProps {
  operators: Operator[];
  value: Operator | null;
  onChange: (operator: Operator) => void;
}

export function OperatorTiles({ operators, value, onChange }: OperatorTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t("checkout.payWith")} align="stretch" isWrapping>
      {operators.map((operator) => (
        <Touchable
          key={operator}
          role="radio"
          label={t(`common.operators.${operator}`)}
          aria-checked={operator === value}
          onPress={() => onChange(operator)}
          style={[styles.cell, styles.tile, operator === value && styles.selected]}
        >
          <OperatorBadge operator={operator} isSelected={operator === value} />
          <Text variant="label" weight="bold">
            {t(`common.operators.${operator}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function OperatorTileSkeletons() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" aria-label={t("common.loading")} isWrapping>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={TILE_HEIGHT} radius={RADII.button} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexBasis: "45%", flexGrow: 1 },
  tile: {
    minHeight: TILE_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
}));
