import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function SignInPage() {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
