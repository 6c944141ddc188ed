import type { UnclaimedTransfer } from "@tamani/domain";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { Divider } from "@/components/Divider";
import { IconBadge } from "@/components/IconBadge";
import { Pill } from "@/components/Pill";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/layout";
import { useFormat } from "@/lib/format";
import { formatUnbrokenPhone } from "@/lib/phone";
import { useTicketSummaryFormat } from "@/lib/wallet/ticketSummary";

interface TransferRowProps {
  transfer: UnclaimedTransfer;
  onCancel: () => void;
}

export function TransferRow({ transfer, onCancel }: TransferRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const formatSummary = useTicketSummaryFormat();
  const { event, ticketTypeName, createdAt } = transfer;
  const phone = formatUnbrokenPhone(transfer.recipientPhone);
  return (
    <Card>
      <Row gap="md">
        <Cover imageId={event.coverImageId} style={styles.thumbnail} />
        <Stack gap="xs" isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {formatSummary(ticketTypeName, event)}
          </Text>
          <Pill tone="warning" label={t("transfers.list.unclaimed")} />
        </Stack>
      </Row>
      <Divider />
      <Row gap="md">
        <IconBadge icon={MessageSquareText} />
        <Stack gap="none" isFlexible>
          <Text weight="bold">{phone}</Text>
          <Text variant="caption" color="secondaryText">
            {t("transfers.list.sentOn", {
              time: formatTime(createdAt, event.timeZone, "shortDateTime"),
            })}
          </Text>
        </Stack>
      </Row>
      <Button
        variant="secondary"
        isCompact
        label={t("transfers.list.cancel")}
        aria-label={t("transfers.list.cancelLabel", { phone })}
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADII.button },
});
