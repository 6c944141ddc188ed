import { getSalesStatus, type TicketType } from "@tamani/domain";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Row, Stack } from "@/components/Stack";
import { StockLabel, useStock } from "@/components/StockLabel";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/format";

function TicketTypeRow({ ticketType, now }: { ticketType: TicketType; now: number }) {
  const { formatPrice } = useFormat();
  const stock = useStock(ticketType, now);
  const isOnSale = getSalesStatus(ticketType, now) === "on_sale";
  return (
    <Row accessible gap="md">
      <Stack gap="none" isFlexible>
        <Text weight="bold">{ticketType.name}</Text>
        <StockLabel stock={stock} />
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
