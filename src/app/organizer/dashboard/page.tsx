import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function DashboardPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
