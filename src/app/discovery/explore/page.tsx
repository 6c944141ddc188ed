import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function ExplorePage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
