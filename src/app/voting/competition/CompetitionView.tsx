import { useNavigation } from "@react-navigation/native";
import type { Competition } from "@tamani/domain";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { useCompetition } from "@/lib/voting/competition";

interface CompetitionViewProps {
  competitionId: string;
  title: string;
  skeleton?: ReactNode;
  children: (competition: Competition) => ReactNode;
}

/** Renders the screen of a competition, or its loading, error, offline or not found state. */
export function CompetitionView({
  competitionId,
  title,
  skeleton,
  children,
}: CompetitionViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCompetition(competitionId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <StateCard
              icon={SearchX}
              tone="neutral"
              title={t("voting.notFoundTitle")}
              message={t("voting.notFoundMessage")}
              action={{
                label: t("voting.seeAll"),
                onPress: () =>
                  navigation.navigate("Tabs", { screen: "Competitions" }, { pop: true }),
              }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
