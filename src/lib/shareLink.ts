import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { useToast } from "@/contexts/toast";

/** Returns a function that shares `text` and an HTTPS link that opens `path` in the app. */
export function useShareLink() {
  const { t } = useTranslation();
  const { functionsUrl } = useRuntime();
  const showToast = useToast();
  return function shareLink(text: string, path: string): void {
    // Android shares only `message`, so the link is part of it.
    const message = `${text}\n${functionsUrl}/openLink/${path}`;
    Share.share({ message }).catch(() => showToast(t("common.shareFailed")));
  };
}
