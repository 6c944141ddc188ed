import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function CompetitionEditorPage(_props: StaticScreenProps<{ competitionId?: string }>) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
