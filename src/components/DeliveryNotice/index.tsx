import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";
import { useSettings } from "@/contexts/settings";
import { useUpdateProfile } from "@/lib/account/profile";
import { usePushPermission } from "@/lib/notifications/permission";

type Obstacle = "disabled" | "requestable" | "blocked";

/** Returns what keeps notifications off this phone, or null. */
export function useDeliveryObstacle(): Obstacle | null {
  const { notificationsEnabled } = useSettings();
  const { permission } = usePushPermission();
  if (!notificationsEnabled) return "disabled";
  return permission === undefined || permission === "granted" ? null : permission;
}

export function DeliveryNotice({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  const { mutate: updateProfile, error } = useUpdateProfile();
  const remedies = {
    disabled: () => updateProfile({ notificationsEnabled: true }),
    requestable: () => requestPermission(),
    blocked: () => void Linking.openSettings(),
  };
  return (
    <>
      <Notice
        tone={obstacle === "blocked" ? "warning" : "info"}
        icon={BellOff}
        title={t(`notifications.${obstacle}.title`)}
        message={t(`notifications.${obstacle}.message`)}
        action={{ label: t(`notifications.${obstacle}.action`), onPress: remedies[obstacle] }}
      />
      <ErrorNotice error={error} />
    </>
  );
}
