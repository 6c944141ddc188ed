import { getSalesStatus, type TicketType } from "@tamani/domain";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { StockLabel, useStock } from "@/components/StockLabel";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { useFormat } from "@/lib/format";
import { getMaxQuantity, type Selection } from "./selection";

interface TicketTypeRowProps {
  ticketType: TicketType;
  selection: Selection;
  now: number;
}

export function TicketTypeRow({ ticketType, selection, now }: TicketTypeRowProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const styles = useStyles();
  const { quantity, setQuantity } = selection;
  const isOnSale = getSalesStatus(ticketType, now) === "on_sale";
  const isSelected = isOnSale && ticketType.id === selection.ticketType?.id;
  const maxQuantity = getMaxQuantity(ticketType);
  const price = formatPrice(isSelected ? selection.priceXof : ticketType.priceXof, "F");
  const stock = useStock(ticketType, now);

  return (
    <View style={[styles.frame, isSelected && styles.selectedFrame]}>
      <Touchable
        role="radio"
        label={`${ticketType.name}, ${price}, ${stock.text}`}
        aria-checked={isSelected}
        isDisabled={!isOnSale}
        onPress={() => selection.selectType(ticketType)}
        style={styles.option}
      >
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={22}
          color={isSelected ? "price" : "inputBorder"}
        />
        <Stack gap="none" isFlexible>
          <Text variant="control">{ticketType.name}</Text>
          <StockLabel stock={stock} />
        </Stack>
        <Text variant="control" weight="extrabold" color="price" style={styles.price}>
          {price}
        </Text>
      </Touchable>
      {isSelected && (
        <Row justify="space-between" style={styles.stepper}>
          <Text variant="label">{t("checkout.quantity")}</Text>
          <Row>
            <IconButton
              icon={Minus}
              label={t("checkout.removeTicket")}
              isDisabled={quantity <= 1}
              onPress={() => setQuantity(Math.min(quantity - 1, maxQuantity))}
            />
            <Text aria-live="polite" variant="price" align="center" isTabular style={styles.count}>
              {quantity}
            </Text>
            <IconButton
              icon={Plus}
              color="onFill"
              label={t("checkout.addTicket")}
              isDisabled={quantity >= maxQuantity}
              onPress={() => setQuantity(quantity + 1)}
              style={styles.addButton}
            />
          </Row>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.button, borderWidth: 1, borderColor: colors.cardBorder },
  selectedFrame: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  option: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  price: { flexShrink: 0 },
  stepper: {
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  count: { minWidth: 32 },
  addButton: { backgroundColor: colors.action, borderColor: colors.action },
}));
