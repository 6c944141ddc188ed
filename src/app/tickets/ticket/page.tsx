import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function TicketPage(_props: StaticScreenProps<{ ticketId: string }>) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
