import { normalizePhoneNumber, type PhoneInput } from "@tamani/domain";
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACING } from "@/constants/layout";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { createPhoneInput } from "@/lib/phone";
import { CountrySelect } from "../CountrySelect";
import { Field, type FieldProps } from "../Field";
import { Input } from "../Input";
import { Row } from "../Stack";

/** Holds 10 digits in pairs, in points at the default text size. */
const MIN_INPUT_WIDTH = 132;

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
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const phone: PhoneInput = value;
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const isWindowNarrow = useIsWindowNarrow();

  /** The calling code of an international number overrides the picker. */
  function changePhone({ text, country }: PhoneInput) {
    const result = normalizePhoneNumber(text, country);
    onChange({ text, country: "country" in result ? result.country : country });
  }

  /** Not done while typing, because the start of a number can be valid too. */
  function formatPhone() {
    const result = normalizePhoneNumber(phone.text, phone.country);
    if ("e164" in result) onChange(createPhoneInput(result.e164, result.country));
    onBlur();
  }

  return (
    <Field label={label} hint={hint} errorCode={error?.message}>
      <Row gap={isWindowNarrow ? "xs" : "sm"} isWrapping>
        <CountrySelect
          value={phone.country}
          onChange={(country) => changePhone({ ...phone, country })}
        />
        <Input
          ref={ref}
          label={label}
          value={phone.text}
          onChangeText={(text) => changePhone({ ...phone, text })}
          onBlur={formatPhone}
          isInvalid={error !== undefined}
          inputMode="tel"
          autoComplete="tel"
          frameStyle={[styles.number, isWindowNarrow && styles.narrowNumber, { minWidth }]}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  number: { flex: 1 },
  narrowNumber: { paddingLeft: SPACING.sm, paddingRight: 0 },
});
