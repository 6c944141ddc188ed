import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { Subject } from "@/services/push";

export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ type, id }) => {
      if (type === "event") navigation.navigate("Event", { eventId: id });
      if (type === "ticket") navigation.navigate("Ticket", { ticketId: id });
      if (type === "order") navigation.navigate("Receipt", { orderId: id });
    },
    [navigation],
  );
}
