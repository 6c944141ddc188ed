import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function WalletPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
