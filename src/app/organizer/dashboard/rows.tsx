import { useNavigation } from "@react-navigation/native";
import { getEventStatus, type DashboardDraft, type DashboardEvent } from "@tamani/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useCurrentTime } from "@/lib/clock";
import { useFormat } from "@/lib/format";

const STATUS_TONES = { published: "success", ended: "neutral", cancelled: "error" } as const;

export function DraftRow({ draft }: { draft: DashboardDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryCard
      imageId={draft.coverImageId}
      title={draft.title || t("workspace.dashboard.untitled")}
      subtitle={t("workspace.dashboard.draftHint")}
      accessory={<Icon icon={Pencil} color="secondaryText" />}
      onPress={() => navigation.navigate("EventEditor", { eventId: draft.id })}
    >
      <Pill tone="warning" label={t("workspace.dashboard.statuses.draft")} />
    </SummaryCard>
  );
}

export function EventRow({ event }: { event: DashboardEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatTime } = useFormat();
  const { id, title, soldCount, capacity } = event;
  const status = getEventStatus(event, useCurrentTime());
  const statusText = t(`workspace.dashboard.statuses.${status}`);
  const dateFormat = status === "published" ? "shortDateTime" : "dateWithYear";
  const dateText = formatTime(event.startsAt, event.timeZone, dateFormat);
  const soldText = t("workspace.soldOfCapacity", { count: soldCount, capacity });
  const revenueText = formatAmount(event.netXof, "F");

  return (
    <Touchable
      label={[title, dateText, statusText, soldText, revenueText].join(", ")}
      onPress={() => navigation.navigate("EventWorkspace", { eventId: id })}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <Cover imageId={event.coverImageId} style={styles.cover} />
          <Stack gap="xs" isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {dateText}
            </Text>
            <Pill tone={STATUS_TONES[status]} label={statusText} />
          </Stack>
        </Row>
        <Stack gap="sm">
          <Row justify="space-between" isWrapping>
            <Text variant="metadata" color="secondaryText">
              {soldText}
            </Text>
            <Text variant="cardTitle" weight="extrabold" color="price">
              {revenueText}
            </Text>
          </Row>
          <ProgressBar label={soldText} value={soldCount} maxValue={capacity} />
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: SPACING.lg },
  cover: { width: 64, height: 64, borderRadius: RADII.button },
});
