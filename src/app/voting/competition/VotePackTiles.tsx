import type { VotePack } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { useFormat } from "@/lib/format";

interface VotePackTilesProps {
  votePacks: VotePack[];
  value: VotePack | undefined;
  onChange: (votePack: VotePack) => void;
}

export function VotePackTiles({ votePacks, value, onChange }: VotePackTilesProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t("voting.sheet.packs")} align="stretch" isWrapping>
      {votePacks.map((votePack) => {
        const voteText = t("voting.voteCount", { count: votePack.votes });
        const isSelected = votePack.id === value?.id;
        return (
          <Touchable
            key={votePack.id}
            role="radio"
            label={`${voteText}, ${formatAmount(votePack.priceXof)}`}
            aria-checked={isSelected}
            onPress={() => onChange(votePack)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text weight="extrabold">{voteText}</Text>
            <Text variant="label" color="price">
              {formatAmount(votePack.priceXof, "F")}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
}));
