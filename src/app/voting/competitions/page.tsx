import { competitionPeriodSchema, type CompetitionPeriod } from "@tamani/domain";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { EventCardSkeleton } from "@/components/EventCard";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { useCompetitionList } from "@/lib/voting/competitionList";
import { CompetitionCard } from "./CompetitionCard";

export function CompetitionsPage() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<CompetitionPeriod>("open");
  const query = useCompetitionList(period);
  const suggestedPeriod = period === "open" ? "upcoming" : "open";

  const header = (
    <>
      <TabHeader title={t("voting.list.title")} />
      <ChipGroup
        options={competitionPeriodSchema.options.map((value) => ({
          value,
          label: t(`voting.list.${value}.label`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );

  return (
    <Screen header={header}>
      <PagedList
        key={period}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CompetitionCard competition={item} />}
        skeleton={
          <Stack>
            <EventCardSkeleton />
            <EventCardSkeleton />
          </Stack>
        }
        emptyState={
          <StateCard
            icon={Trophy}
            title={t(`voting.list.${period}.emptyTitle`)}
            message={t(`voting.list.${period}.emptyMessage`)}
            action={{
              label: t(`voting.list.show.${suggestedPeriod}`),
              onPress: () => setPeriod(suggestedPeriod),
            }}
          />
        }
      />
    </Screen>
  );
}
