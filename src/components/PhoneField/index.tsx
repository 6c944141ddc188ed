import { normalizePhoneNumber, type PhoneInput } from "@tamani/domain";
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";
import { StyleSheet } from "react-native";
import { CountrySelect } from "../CountrySelect";
import { Field, type FieldProps } from "../Field";
import { Input } from "../Input";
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

  return (
    <Field label={label} hint={hint} errorCode={error?.message}>
      <Row>
        <CountrySelect
          value={phone.country}
          onChange={(country) => changePhone({ ...phone, country })}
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
    </Field>
  );
}

const styles = StyleSheet.create({ number: { flex: 1 } });
