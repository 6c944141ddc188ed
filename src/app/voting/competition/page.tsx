import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function CompetitionPage(
  _props: StaticScreenProps<{ competitionId: string; contestantId?: string }>,
) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
