import type { Contestant } from "@tamani/domain";
import Crown from "lucide-react-native/icons/crown";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ContestantSummary } from "@/components/ContestantSummary";
import { Pill } from "@/components/Pill";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";

export function WinnerCard({ winner }: { winner: Contestant }) {
  const { t } = useTranslation();
  return (
    <Card accessible borderColor="brand">
      <Pill tone="brand" icon={Crown} label={t("voting.winner")} />
      <Row>
        <ContestantSummary contestant={winner} photoSize={88}>
          <Text variant="price" color="price" isTabular>
            {t("voting.voteCount", { count: winner.votes })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t("voting.notices.final.message")}
          </Text>
        </ContestantSummary>
      </Row>
    </Card>
  );
}
