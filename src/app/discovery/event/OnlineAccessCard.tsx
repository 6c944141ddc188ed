import { useFocusEffect } from "@react-navigation/native";
import ExternalLink from "lucide-react-native/icons/external-link";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { useToast } from "@/contexts/toast";
import { useOnlineUrl } from "@/lib/discovery/onlineUrl";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";

function OnlineLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const showToast = useToast();

  function openUrl() {
    Linking.openURL(url).catch(() => showToast(t("discovery.event.openFailed")));
  }

  return (
    <>
      <Text variant="metadata" color="secondaryText" selectable>
        {url}
      </Text>
      <Button icon={ExternalLink} label={t("discovery.event.join")} onPress={openUrl} />
    </>
  );
}

export function OnlineAccessCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useOnlineUrl(eventId);

  // The screen stays mounted under Checkout, so the link appears on return from a purchase.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function renderContent() {
    if (data?.onlineUrl) return <OnlineLink url={data.onlineUrl} />;
    if (data) return <InfoRow icon={Lock} text={t("discovery.event.onlineLocked")} />;
    if (!isOnline) return <InfoRow icon={WifiOff} text={t("discovery.event.onlineOffline")} />;
    if (!error) return <Skeleton width="75%" height={20} />;
    return (
      <Notice
        tone="error"
        message={formatError(error)}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    );
  }

  return <Card title={t("discovery.event.onlineTitle")}>{renderContent()}</Card>;
}
