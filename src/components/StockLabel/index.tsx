import { getRemainingCount, getSalesStatus, type TicketType } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { Text } from "../Text";

const LOW_STOCK_COUNT = 10;

interface Stock {
  text: string;
  isLow: boolean;
}

export function useStock(ticketType: TicketType, now: number): Stock {
  const { t } = useTranslation();
  const status = getSalesStatus(ticketType, now);
  const count = getRemainingCount(ticketType);
  const isLow = status === "on_sale" && count <= LOW_STOCK_COUNT;
  return { text: t(`common.stock.${isLow ? "low" : status}`, { count }), isLow };
}

export function StockLabel({ stock: { text, isLow } }: { stock: Stock }) {
  return (
    <Text
      variant="caption"
      color={isLow ? "price" : "secondaryText"}
      weight={isLow ? "bold" : "regular"}
      isTabular
    >
      {text}
    </Text>
  );
}
