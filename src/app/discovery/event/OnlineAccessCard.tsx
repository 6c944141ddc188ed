import { useFocusEffect } from "@react-navigation/native";
import ExternalLink from "lucide-react-native/icons/external-link";
import Lock from "lucide-react-native/icons/lock";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useToast } from "@/contexts/toast";
import { useOnlineUrl } from "@/lib/discovery/onlineUrl";
import { useFormat } from "@/lib/format";

export function OnlineAccessCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const showToast = useToast();
  const { data, error, refetch } = useOnlineUrl(eventId);
  const onlineUrl = data?.onlineUrl;

  // The screen stays mounted under Checkout, so the link appears on return from a purchase.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showToast(t("discovery.event.openFailed")));
  }

  return (
    <Card title={t("discovery.event.onlineTitle")}>
      {onlineUrl ? (
        <>
          <Text variant="metadata" color="secondaryText" selectable>
            {onlineUrl}
          </Text>
          <Button
            icon={ExternalLink}
            label={t("discovery.event.join")}
            onPress={() => openUrl(onlineUrl)}
          />
        </>
      ) : (
        <InfoRow icon={Lock} text={t("discovery.event.onlineLocked")} />
      )}
      {error && !data && (
        <Notice
          tone="error"
          message={formatError(error)}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
    </Card>
  );
}
