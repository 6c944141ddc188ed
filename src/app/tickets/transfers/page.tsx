import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function TransfersPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
