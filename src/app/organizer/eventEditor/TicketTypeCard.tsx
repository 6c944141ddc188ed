import {
  EVENT_TEXT_LENGTHS,
  MAX_NUMBER_TEXT_LENGTH,
  type EventForm,
  type TicketTypeStock,
} from "@tamani/domain";
import Trash from "lucide-react-native/icons/trash";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { SPACING } from "@/constants/layout";
import { EventTimeField } from "./EventTimeField";

interface TicketTypeCardProps {
  control: Control<EventForm>;
  index: number;
  stocks: TicketTypeStock[];
  /** Absent for the only ticket type. */
  onRemove?: () => void;
}

export function TicketTypeCard({ control, index, stocks, onRemove }: TicketTypeCardProps) {
  const { t } = useTranslation();
  const path = `ticketTypes.${index}` as const;
  const [id, startsAt] = useWatch({ control, name: [`${path}.id`, "startsAt"] });
  const { field: salesEnd } = useController({ control, name: `${path}.salesEndAt` });
  const allocatedCount = stocks.find((stock) => stock.id === id)?.allocatedCount ?? 0;
  const number = index + 1;

  const accessory =
    allocatedCount > 0 ? (
      <Pill
        tone="brand"
        label={t("eventEditing.ticketType.allocated", { count: allocatedCount })}
      />
    ) : (
      onRemove && (
        <IconButton
          icon={Trash}
          isPlain
          color="error"
          label={t("eventEditing.ticketType.remove", { number })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )
    );

  return (
    <Card title={t("eventEditing.ticketType.title", { number })} accessory={accessory}>
      <TextField
        control={control}
        name={`${path}.name`}
        label={t("eventEditing.ticketType.name")}
        placeholder={t("eventEditing.placeholders.ticketTypeName")}
        maxLength={EVENT_TEXT_LENGTHS.ticketTypeName}
      />
      <TextField
        control={control}
        name={`${path}.price`}
        label={t("eventEditing.ticketType.price")}
        hint={t(
          allocatedCount > 0 ? "eventEditing.hints.priceAfterSales" : "eventEditing.hints.price",
        )}
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        inputMode="numeric"
        trailing={<Text color="secondaryText">{"F\u00a0CFA"}</Text>}
      />
      <TextField
        control={control}
        name={`${path}.capacity`}
        label={t("eventEditing.ticketType.capacity")}
        hint={
          allocatedCount > 0
            ? t("errors.CAPACITY_BELOW_ALLOCATED", { minimum: allocatedCount })
            : undefined
        }
        errorDetails={{ minimum: allocatedCount }}
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        inputMode="numeric"
      />
      <EventTimeField
        control={control}
        name={`${path}.salesEndAt`}
        label={t("eventEditing.ticketType.salesEndAt")}
        placeholder={t("eventEditing.placeholders.salesEndAt")}
        suggestedTime={startsAt}
      />
      {salesEnd.value !== null && (
        <Button
          variant="link"
          isCompact
          label={t("eventEditing.ticketType.clearSalesEnd")}
          onPress={() => salesEnd.onChange(null)}
          style={styles.clearButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: { margin: -SPACING.md },
  clearButton: { alignSelf: "flex-start", marginVertical: -SPACING.sm },
});
