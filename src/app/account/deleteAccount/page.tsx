import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function DeleteAccountPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
