import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function ClaimPage(_props: StaticScreenProps<{ purpose: "recovery" | "transfer" }>) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
