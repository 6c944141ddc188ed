import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function FavoritesPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
