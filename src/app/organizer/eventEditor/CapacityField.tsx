import { MAX_NUMBER_TEXT_LENGTH, type EventForm } from "@tamani/domain";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/Field";
import { Input } from "@/components/Input";
import { Text } from "@/components/Text";

interface CapacityFieldProps {
  control: Control<EventForm>;
  index: number;
  /** The number of tickets that are sold or pending. */
  minimum: number;
}

/** Shows the minimum as a hint, which turns into the error when the capacity is below it. */
export function CapacityField({ control, index, minimum }: CapacityFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `ticketTypes.${index}.capacity` });
  const label = t("eventEditing.ticketType.capacity");
  const isBelowMinimum = error?.message === "CAPACITY_BELOW_ALLOCATED";
  const minimumText = t("errors.CAPACITY_BELOW_ALLOCATED", { minimum });
  return (
    <Field
      label={label}
      hint={minimum > 0 && !isBelowMinimum ? minimumText : undefined}
      errorCode={isBelowMinimum ? undefined : error?.message}
    >
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        inputMode="numeric"
      />
      {isBelowMinimum && (
        <Text role="alert" aria-live="polite" variant="caption" weight="semibold" color="error">
          {minimumText}
        </Text>
      )}
    </Field>
  );
}
