import { getOnlineLinkContract } from "@tamani/domain";
import { Linking } from "react-native";
import { useCallableMutation } from "../callableHooks";

/** The link is fetched on each use and never stored, so that it follows the ticket's holder. */
export function useOpenOnlineLink() {
  return useCallableMutation(getOnlineLinkContract, {
    onSuccess: ({ onlineUrl }) => Linking.openURL(onlineUrl),
  });
}
