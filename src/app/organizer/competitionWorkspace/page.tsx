import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function CompetitionWorkspacePage(_props: StaticScreenProps<{ competitionId: string }>) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
