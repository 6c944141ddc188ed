import MapIcon from "lucide-react-native/icons/map";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { useSelectedCity } from "@/lib/discovery/selectedCity";
import { useIsOnline } from "@/lib/network";
import { FallbackList } from "./FallbackList";
import { InteractiveMap } from "./InteractiveMap";

export function EventMap() {
  const { t } = useTranslation();
  const city = useSelectedCity();
  const isOnline = useIsOnline();
  const [hasLoadError, setHasLoadError] = useState(false);

  // Tiles fail just before the phone notices that it is offline, and load again on reconnection.
  if (!isOnline && hasLoadError) setHasLoadError(false);

  if (!isOnline)
    return (
      <FallbackList
        city={city}
        banner={<Notice tone="info" icon={MapIcon} message={t("map.offline")} />}
      />
    );
  if (hasLoadError) {
    const banner = (
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t("map.loadFailedTitle")}
        message={t("map.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => setHasLoadError(false) }}
      />
    );
    return <FallbackList city={city} banner={banner} />;
  }
  return <InteractiveMap city={city} onLoadError={() => setHasLoadError(true)} />;
}
