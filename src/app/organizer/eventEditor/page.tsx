import type { StaticScreenProps } from "@react-navigation/native";
import { Screen } from "@/components/Screen";
import { RowSkeletons } from "@/components/Skeleton";

export function EventEditorPage(_props: StaticScreenProps<{ eventId?: string }>) {
  return (
    <Screen>
      <RowSkeletons />
    </Screen>
  );
}
