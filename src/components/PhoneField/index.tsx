import {
  countrySchema,
  getCallingCode,
  normalizePhoneNumber,
  type Country,
  type PhoneInput,
} from "@tamani/domain";
import { useState } from "react";
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field, type FieldProps } from "../Field";
import { Input } from "../Input";
import { OptionRow } from "../OptionRow";
import { SelectButton } from "../SelectButton";
import { Sheet } from "../Sheet";
import { Row } from "../Stack";

type PhoneFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, FieldPath<Values>, Output>,
  "control" | "name"
> &
  Omit<FieldProps, "errorCode">;

/** A country picker and a number, bound to a form field that `phoneInputSchema` validates. */
export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: PhoneFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const phone: PhoneInput = value;

  /** The calling code of an international number overrides the picker. */
  function changePhone({ text, country }: PhoneInput) {
    const result = normalizePhoneNumber(text, country);
    onChange({ text, country: "country" in result ? result.country : country });
  }

  function selectCountry(country: Country) {
    changePhone({ ...phone, country });
    setIsPickerOpen(false);
  }

  return (
    <Field label={label} hint={hint} errorCode={error?.message}>
      <Row>
        <SelectButton
          label={t("common.country")}
          text={`${phone.country} ${getCallingCode(phone.country)}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <Input
          ref={ref}
          label={label}
          value={phone.text}
          onChangeText={(text) => changePhone({ ...phone, text })}
          onBlur={onBlur}
          isInvalid={error !== undefined}
          inputMode="tel"
          autoComplete="tel"
          frameStyle={styles.number}
        />
      </Row>
      <Sheet
        title={t("common.country")}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <View role="radiogroup">
          {countrySchema.options.map((country) => (
            <OptionRow
              key={country}
              label={t(`common.countries.${country}`)}
              detail={getCallingCode(country)}
              isSelected={country === phone.country}
              onPress={() => selectCountry(country)}
            />
          ))}
        </View>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ number: { flex: 1 } });
