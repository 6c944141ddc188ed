import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function HomePage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
