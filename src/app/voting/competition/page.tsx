import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { Competition } from "@tamani/domain";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { BackButton } from "@/components/BackButton";
import { Card } from "@/components/Card";
import { CompetitionPhasePill, CompetitionStatus } from "@/components/CompetitionStatus";
import { Hero, HeroSkeleton } from "@/components/Hero";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useRanking, useVotePacks } from "@/lib/voting/competition";
import { useCompetitionPhase } from "@/lib/voting/phase";
import { AboutCard } from "./AboutCard";
import { CompetitionView } from "./CompetitionView";
import { PhaseNotice, UnavailableButton } from "./PhaseNotice";
import { Ranking } from "./Ranking";
import { VoteSheet } from "./VoteSheet";
import { WinnerCard } from "./WinnerCard";

interface CompetitionDetailProps {
  competition: Competition;
  /** The contestant whose vote sheet is open. */
  contestantId: string | undefined;
}

function CompetitionDetail({ competition, contestantId }: CompetitionDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useCompetitionPhase(competition);
  const ranking = useRanking(competition.id);
  const votePacks = useVotePacks(competition.id);
  const leader = ranking.data?.[0];

  function selectContestant(id: string | undefined) {
    navigation.dispatch(CommonActions.setParams({ contestantId: id }));
  }

  const footer = phase !== "open" && (
    <Card isRaised>
      <UnavailableButton phase={phase} />
    </Card>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <Hero
          imageId={competition.coverImageId}
          placeholderIcon={Trophy}
          overlay={
            <>
              <BackButton />
              <Stack>
                <CompetitionPhasePill phase={phase} />
              </Stack>
            </>
          }
        >
          <Text role="heading" variant="section">
            {competition.name}
          </Text>
          <CompetitionStatus competition={competition} phase={phase} />
        </Hero>
        {phase === "final" && leader?.votes ? (
          <WinnerCard winner={leader} />
        ) : (
          <PhaseNotice competition={competition} phase={phase} />
        )}
        <QueryView query={ranking}>
          {(contestants) => (
            <Ranking contestants={contestants} phase={phase} onSelect={selectContestant} />
          )}
        </QueryView>
        <Card isFlush>
          <ListRow
            icon={ShieldCheck}
            tone="success"
            title={t("voting.ledger.title")}
            subtitle={t("voting.ledger.subtitle")}
            onPress={() => navigation.navigate("Ledger", { competitionId: competition.id })}
          />
        </Card>
        <AboutCard competition={competition} />
      </ScrollContent>
      <VoteSheet
        competition={competition}
        phase={phase}
        ranking={ranking.data ?? []}
        votePacks={votePacks}
        contestantId={contestantId}
        onClose={() => selectContestant(undefined)}
      />
    </Screen>
  );
}

export function CompetitionPage({
  route: { params },
}: StaticScreenProps<{ competitionId: string; contestantId?: string }>) {
  const { t } = useTranslation();
  const skeleton = (
    <Stack>
      <HeroSkeleton />
      <RowSkeletons />
    </Stack>
  );
  return (
    <CompetitionView
      competitionId={params.competitionId}
      title={t("voting.title")}
      skeleton={skeleton}
    >
      {(competition) => (
        <CompetitionDetail
          key={competition.id}
          competition={competition}
          contestantId={params.contestantId}
        />
      )}
    </CompetitionView>
  );
}
