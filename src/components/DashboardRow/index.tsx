import Pencil from "lucide-react-native/icons/pencil";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { useFormat } from "@/lib/format";
import { Card } from "../Card";
import { Cover } from "../Cover";
import { Icon } from "../Icon";
import { Pill } from "../Pill";
import { Row, Stack } from "../Stack";
import { SummaryCard } from "../SummaryCard";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface DraftRowProps {
  imageId: string | null;
  title: string;
  onPress: () => void;
}

export function DashboardDraftRow(props: DraftRowProps) {
  const { t } = useTranslation();
  return (
    <SummaryCard
      subtitle={t("workspace.dashboard.draftHint")}
      accessory={<Icon icon={Pencil} color="secondaryText" />}
      {...props}
    >
      <Pill tone="warning" label={t("workspace.dashboard.statuses.draft")} />
    </SummaryCard>
  );
}

interface DashboardRowProps extends DraftRowProps {
  dateText: string;
  status: ComponentProps<typeof Pill>;
  soldText: string;
  netXof: number;
  /** Shown under the figures. */
  children?: ReactNode;
}

/** A published event or competition, with its sales. */
export function DashboardRow({
  imageId,
  title,
  dateText,
  status,
  soldText,
  netXof,
  onPress,
  children,
}: DashboardRowProps) {
  const revenueText = useFormat().formatAmount(netXof, "F");
  return (
    <Touchable
      label={[title, dateText, status.label, soldText, revenueText].join(", ")}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <Cover imageId={imageId} style={styles.cover} />
          <Stack gap="xs" isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {dateText}
            </Text>
            <Pill {...status} />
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
          {children}
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: SPACING.lg },
  cover: { width: 64, height: 64, borderRadius: RADII.button },
});
