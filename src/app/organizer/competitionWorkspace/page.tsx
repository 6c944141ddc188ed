import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { Competition } from "@tamani/domain";
import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { CompetitionPhasePill, CompetitionStatus } from "@/components/CompetitionStatus";
import { Divider } from "@/components/Divider";
import { StateScreen } from "@/components/EditorStates";
import { Hero } from "@/components/Hero";
import { InfoRow } from "@/components/InfoRow";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { StatisticsSkeleton, StatisticsView } from "@/components/StatisticsView";
import { Text } from "@/components/Text";
import { useMember } from "@/contexts/session";
import { useCompetitionStatistics } from "@/lib/competitionEditing/dashboard";
import { useCompetition } from "@/lib/voting/competition";
import { useCompetitionPhase } from "@/lib/voting/phase";
import { CancelCard } from "./CancelCard";
import { StatisticsCards } from "./StatisticsCards";

function Workspace({ competition }: { competition: Competition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: competitionId, name, winnerName } = competition;
  const phase = useCompetitionPhase(competition);
  const query = useCompetitionStatistics(competitionId);
  const isActive = phase === "upcoming" || phase === "open";

  return (
    <Screen header={<ScreenHeader title={t("workspace.dashboard.title")} />}>
      <ScrollContent onRefresh={query.refetch}>
        <Hero imageId={competition.coverImageId} overlay={<CompetitionPhasePill phase={phase} />}>
          <Text role="heading" variant="section">
            {name}
          </Text>
          {winnerName !== null && (
            <InfoRow icon={Trophy} text={t("voting.wonBy", { name: winnerName })} />
          )}
          <CompetitionStatus competition={competition} phase={phase} />
        </Hero>
        <Card isFlush>
          {isActive && (
            <>
              <ListRow
                icon={Pencil}
                title={t("competitionEditing.workspace.edit")}
                onPress={() => navigation.navigate("CompetitionEditor", { competitionId })}
              />
              <Divider />
            </>
          )}
          <ListRow
            icon={Eye}
            title={t("eventEditing.details.viewPage")}
            onPress={() => navigation.navigate("Competition", { competitionId })}
          />
        </Card>
        <StatisticsView query={query}>
          {(statistics) => <StatisticsCards competition={competition} statistics={statistics} />}
        </StatisticsView>
        {isActive && <CancelCard competitionId={competitionId} />}
      </ScrollContent>
    </Screen>
  );
}

export function CompetitionWorkspacePage({ route }: StaticScreenProps<{ competitionId: string }>) {
  const { t } = useTranslation();
  const member = useMember();
  const query = useCompetition(route.params.competitionId);
  if (query.data && query.data.organizerId === member?.id)
    return <Workspace competition={query.data} />;

  return (
    <StateScreen title={t("workspace.dashboard.title")}>
      <QueryView query={query} skeleton={<StatisticsSkeleton />}>
        {() => (
          <StateCard
            icon={Lock}
            tone="neutral"
            title={t("competitionEditing.workspace.unavailableTitle")}
            message={t("competitionEditing.workspace.unavailableMessage")}
          />
        )}
      </QueryView>
    </StateScreen>
  );
}
