import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function ReceiptPage(_props: StaticScreenProps<{ orderId: string }>) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
