import { getRemainingCount, getSalesStatus, type TicketType } from "@tamani/domain";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/format";

const LOW_STOCK_COUNT = 10;

function TicketTypeRow({ ticketType, now }: { ticketType: TicketType; now: number }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const status = getSalesStatus(ticketType, now);
  const count = getRemainingCount(ticketType);
  const isOnSale = status === "on_sale";
  const isLowStock = isOnSale && count <= LOW_STOCK_COUNT;
  const stockText = {
    on_sale: t(isLowStock ? "discovery.event.fewRemaining" : "discovery.event.remaining", {
      count,
    }),
    sold_out: t("discovery.event.soldOut"),
    ended: t("discovery.event.salesEnded"),
  }[status];
  return (
    <Row accessible gap="md">
      <Stack gap="none" isFlexible>
        <Text weight="bold">{ticketType.name}</Text>
        <Text
          variant="caption"
          color={isLowStock ? "price" : "secondaryText"}
          weight={isLowStock ? "bold" : "regular"}
          isTabular
        >
          {stockText}
        </Text>
      </Stack>
      <Text
        variant="cardTitle"
        color={isOnSale ? "price" : "secondaryText"}
        numberOfLines={1}
        style={!isOnSale && styles.unavailablePrice}
      >
        {formatPrice(ticketType.priceXof, "F")}
      </Text>
    </Row>
  );
}

export function TicketTypesCard({ ticketTypes, now }: { ticketTypes: TicketType[]; now: number }) {
  const { t } = useTranslation();
  return (
    <Card title={t("discovery.event.tickets")}>
      {ticketTypes.map((ticketType, index) => (
        <Fragment key={ticketType.id}>
          {index > 0 && <Divider />}
          <TicketTypeRow ticketType={ticketType} now={now} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ unavailablePrice: { textDecorationLine: "line-through" } });
