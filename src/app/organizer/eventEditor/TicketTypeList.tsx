import {
  MAX_TICKET_TYPE_COUNT,
  type EventForm,
  type TicketTypeForm,
  type TicketTypeStock,
} from "@tamani/domain";
import Plus from "lucide-react-native/icons/plus";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { SectionHeader } from "@/components/SectionHeader";
import { createEmptyTicketType } from "./form";
import { TicketTypeCard } from "./TicketTypeCard";

interface TicketTypeListProps {
  control: Control<EventForm>;
  stocks: TicketTypeStock[];
  storedTicketTypes: TicketTypeForm[];
}

export function TicketTypeList({ control, stocks, storedTicketTypes }: TicketTypeListProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "ticketTypes" });
  const ids = useWatch({
    control,
    name: "ticketTypes",
    compute: (list) => list.map(({ id }) => id),
  });
  // A first order can arrive between the removal of a ticket type and the save.
  const removedStocks = stocks.filter(
    ({ id, allocatedCount }) => allocatedCount > 0 && !ids.includes(id),
  );

  function restoreTicketType(id: string) {
    const ticketType = storedTicketTypes.find((stored) => stored.id === id);
    if (ticketType) append(ticketType, { shouldFocus: false });
  }

  return (
    <>
      <SectionHeader title={t("eventEditing.sections.tickets")} />
      {removedStocks.map(({ id, name }) => (
        <Notice
          key={id}
          tone="error"
          message={t("errors.TICKET_TYPE_HAS_ORDERS", { name })}
          action={{
            label: t("eventEditing.ticketType.restore"),
            onPress: () => restoreTicketType(id),
          }}
        />
      ))}
      {fields.map((field, index) => (
        <TicketTypeCard
          key={field.id}
          control={control}
          index={index}
          stocks={stocks}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_TICKET_TYPE_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("eventEditing.ticketType.add")}
          onPress={() => append(createEmptyTicketType())}
        />
      )}
    </>
  );
}
