import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useSettings } from "@/contexts/settings";
import { useUpdateProfile } from "@/lib/account/profile";
import { usePushPermission } from "@/lib/notifications/permission";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";

type DeliveryProblem = "disabled" | "requestable" | "blocked";

/** Returns why this device cannot display notifications, or null. */
export function useDeliveryProblem(): DeliveryProblem | null {
  const { notificationsEnabled } = useSettings();
  const { permission } = usePushPermission();
  if (!notificationsEnabled) return "disabled";
  return permission === undefined || permission === "granted" ? null : permission;
}

export function DeliveryNotice({ problem }: { problem: DeliveryProblem }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  const { mutate: updateProfile, error } = useUpdateProfile();
  const actions = {
    disabled: () => updateProfile({ notificationsEnabled: true }),
    requestable: () => requestPermission(),
    blocked: () => void Linking.openSettings(),
  };
  return (
    <>
      <Notice
        tone={problem === "blocked" ? "warning" : "info"}
        icon={BellOff}
        title={t(`notifications.${problem}.title`)}
        message={t(`notifications.${problem}.message`)}
        action={{ label: t(`notifications.${problem}.action`), onPress: actions[problem] }}
      />
      <ErrorNotice error={error} />
    </>
  );
}
