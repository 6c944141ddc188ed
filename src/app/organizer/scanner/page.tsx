import { useIsFocused, type StaticScreenProps } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMember } from "@/contexts/session";
import { ColorSchemeContext } from "@/contexts/theme";
import type { Door } from "@/lib/door/door";
import { useDoor, useDoorStatus } from "@/lib/door/doorSession";
import { AccessRefused, PendingDoor, SignInRequired } from "./ClosedStates";
import { Scanner } from "./Scanner";

function OpenDoor({ door, eventId }: { door: Door; eventId: string }) {
  const status = useDoorStatus(door, eventId);
  if (status.isRefused) return <AccessRefused queuedCount={status.queuedCount} />;
  if (!status.listState)
    return <PendingDoor error={status.refreshError} onRetry={status.refresh} />;
  return <Scanner door={door} status={status} listState={status.listState} />;
}

function MemberDoor({ userId, eventId }: { userId: string; eventId: string }) {
  const { data: door, error, refetch } = useDoor(userId, eventId);
  if (!door) return <PendingDoor error={error} onRetry={refetch} isReadingDevice />;
  return <OpenDoor door={door} eventId={eventId} />;
}

export function ScannerPage({ route }: StaticScreenProps<{ eventId: string }>) {
  const { eventId } = route.params;
  const member = useMember();
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {member ? (
        <MemberDoor key={`${member.id}/${eventId}`} userId={member.id} eventId={eventId} />
      ) : (
        <SignInRequired />
      )}
    </ColorSchemeContext>
  );
}
