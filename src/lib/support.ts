import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { useToast } from "@/contexts/toast";

/** Returns a function that opens a message to support, filled in with `message`. */
export function useContactSupport(): (message: string) => void {
  const { t } = useTranslation();
  const { supportUrl } = useRuntime();
  const showToast = useToast();
  return (message) => {
    Linking.openURL(supportUrl.replace("{message}", encodeURIComponent(message))).catch(() =>
      showToast(t("account.profile.helpUnavailable")),
    );
  };
}
