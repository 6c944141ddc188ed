import { DomainError, getOnlineUrlContract } from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { callFunction } from "../callFunction";

/** The URL is fetched on each use and never stored, so that it follows the ticket's holder. */
export function useOpenOnlineUrl(eventId: string) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const { onlineUrl } = await callFunction(runtime, getOnlineUrlContract, { eventId });
      // A published online event always has a URL, so the stored ticket is outdated.
      if (onlineUrl === null) throw new DomainError("TICKET_NOT_HELD");
      await Linking.openURL(onlineUrl);
    },
  });
}
