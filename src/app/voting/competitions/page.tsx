import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function CompetitionsPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
