import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function OnboardingPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
