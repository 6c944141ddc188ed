import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function ProfilePage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
