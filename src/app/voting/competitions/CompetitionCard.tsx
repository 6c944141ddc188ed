import { useNavigation } from "@react-navigation/native";
import type { ListedCompetition } from "@tamani/domain";
import Crown from "lucide-react-native/icons/crown";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewStyle } from "react-native";
import { Card } from "@/components/Card";
import { CompetitionPhasePill, CompetitionStatus } from "@/components/CompetitionStatus";
import { Cover } from "@/components/Cover";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { useCompetitionPhase } from "@/lib/voting/phase";

interface CompetitionCardProps {
  competition: ListedCompetition;
  style?: ViewStyle;
}

export function CompetitionCard({ competition, style }: CompetitionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useCompetitionPhase(competition);
  const { id, name, coverImageId, winnerName } = competition;
  return (
    <Touchable
      label={`${name}, ${t(`voting.phases.${phase}`)}`}
      onPress={() => navigation.navigate("Competition", { competitionId: id })}
      style={style}
    >
      <Card isFlush style={styles.card}>
        <Cover
          imageId={coverImageId}
          placeholderIcon={Trophy}
          placeholderSize="large"
          style={styles.cover}
        >
          <CompetitionPhasePill phase={phase} />
        </Cover>
        <Stack gap="sm" style={styles.body}>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          {winnerName !== null && (
            <Row>
              <Icon icon={Crown} size={16} color="price" />
              <Text variant="label" color="price" numberOfLines={2}>
                {t("voting.wonBy", { name: winnerName })}
              </Text>
            </Row>
          )}
          <CompetitionStatus competition={competition} phase={phase} />
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { aspectRatio: 16 / 9, padding: SPACING.md },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
