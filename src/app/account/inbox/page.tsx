import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function InboxPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
