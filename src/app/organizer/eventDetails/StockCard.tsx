import type { TicketType } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/format";

interface StockCardProps {
  ticketTypes: TicketType[];
  timeZone: string;
}

export function StockCard({ ticketTypes, timeZone }: StockCardProps) {
  const { t } = useTranslation();
  const { formatPrice, formatTime } = useFormat();
  return (
    <Card title={t("eventEditing.sections.tickets")}>
      {ticketTypes.map(({ id, name, priceXof, allocatedCount, capacity, salesEndAt }) => (
        <Stack key={id} gap="xs">
          <Row justify="space-between" isWrapping>
            <Text weight="bold">{name}</Text>
            <Text weight="bold" color="price">
              {formatPrice(priceXof, "F")}
            </Text>
          </Row>
          <ProgressBar label={name} value={allocatedCount} maxValue={capacity} />
          <Row justify="space-between" gap="xs" isWrapping>
            <Text variant="caption" color="secondaryText" isTabular>
              {t("eventEditing.details.stock", { count: allocatedCount, capacity })}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t("eventEditing.details.salesEnd", {
                time: formatTime(salesEndAt, timeZone, "shortDateTime"),
              })}
            </Text>
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
