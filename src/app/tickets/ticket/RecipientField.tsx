import { isNationalNumber, type PhoneInput, type Recipient } from "@tamani/domain";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CountrySelect } from "@/components/CountrySelect";
import { Field } from "@/components/Field";
import { Input } from "@/components/Input";
import { Row } from "@/components/Stack";

interface RecipientFieldProps {
  control: Control<{ recipient: PhoneInput }, unknown, { recipient: Recipient }>;
  onSubmit: () => void;
}

/** One input for an e-mail or a phone number. The country shows only while the text needs one. */
export function RecipientField({ control, onSubmit }: RecipientFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "recipient" });
  const hasCountry = isNationalNumber(value.text);
  const hint = hasCountry
    ? t("transfers.countryHint", { country: t(`common.countries.${value.country}`) })
    : t("transfers.recipientHint");

  return (
    <Field label={t("transfers.recipient")} hint={hint} errorCode={error?.message}>
      <Row>
        {hasCountry && (
          <CountrySelect
            value={value.country}
            onChange={(country) => onChange({ ...value, country })}
          />
        )}
        <Input
          ref={ref}
          label={t("transfers.recipient")}
          value={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          isInvalid={error !== undefined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="next"
          frameStyle={styles.input}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
