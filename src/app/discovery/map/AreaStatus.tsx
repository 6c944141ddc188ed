import CloudAlert from "lucide-react-native/icons/cloud-alert";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { useFormat } from "@/lib/format";
import type { MapEvents } from "@/lib/map/mapEvents";

function StatusPill({ icon, text }: { icon: ReactNode; text: string }) {
  return (
    <Card isRaised aria-live="polite" style={styles.pill}>
      {icon}
      <Text variant="label">{text}</Text>
    </Card>
  );
}

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  message: string;
  action: ButtonProps;
}

function StatusCard({ icon, title, message, action }: StatusCardProps) {
  return (
    <Card isRaised aria-live="polite" style={styles.card}>
      <Row align="flex-start">
        {icon}
        <Stack gap="none" align="flex-start" isFlexible>
          <Text variant="label" weight="bold">
            {title}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {message}
          </Text>
          <Button variant="link" isCompact {...action} />
        </Stack>
      </Row>
    </Card>
  );
}

/** Says what the visible area holds: loading, failed, empty, more than is shown, or a count. */
export function AreaStatus({ onShowRegion, ...area }: MapEvents & { onShowRegion: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormat();
  const eventCount = area.events.length;

  if (area.isLoading)
    return (
      <StatusPill icon={<ActivityIndicator color={colors.brand} />} text={t("map.searching")} />
    );
  if (area.error)
    return (
      <StatusCard
        icon={<Icon icon={CloudAlert} color="error" />}
        title={t("common.errorTitle")}
        message={formatError(area.error)}
        action={{ label: t("common.retry"), onPress: area.retry }}
      />
    );
  if (eventCount === 0)
    return (
      <StatusCard
        icon={<Icon icon={MapPinOff} color="price" />}
        title={t("map.emptyTitle")}
        message={t("map.emptyMessage")}
        action={{ label: t("map.showRegion"), onPress: onShowRegion }}
      />
    );
  const pinIcon = <Icon icon={MapPin} color="price" />;
  if (area.isTruncated)
    return (
      <StatusCard
        icon={pinIcon}
        title={t("map.truncatedTitle", { eventCount })}
        message={t("map.truncatedMessage")}
        action={{ label: t("map.showMore"), isLoading: area.isLoadingMore, onPress: area.loadMore }}
      />
    );
  return <StatusPill icon={pinIcon} text={t("map.count", { count: eventCount })} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  card: { marginHorizontal: SPACING.md, padding: SPACING.md, paddingBottom: 0 },
});
