import { useEffect } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/format";
import { useOperators, type PaymentFormValues } from "@/lib/orders/paymentForm";
import { Notice } from "../Notice";
import { PhoneField } from "../PhoneField";
import { Text } from "../Text";
import { OperatorTiles, OperatorTileSkeletons } from "./OperatorTiles";

/** The operator tiles and the payer's phone, for a `FormProvider` with a `payment` field. */
export function PaymentFields() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { control, setValue } = useFormContext<{ payment: PaymentFormValues }>();
  const { field, fieldState } = useController({ control, name: "payment.operator" });
  const { country } = useWatch({ control, name: "payment.payerPhone" });
  const operatorsQuery = useOperators();

  const operators = operatorsQuery.data?.operatorsByCountry[country];
  const operator = field.value;

  useEffect(() => {
    if (operator && operators && !operators.includes(operator)) setValue("payment.operator", null);
  }, [operator, operators, setValue]);

  function renderOperators() {
    if (operators?.length === 0)
      return <Notice tone="warning" message={t("checkout.noOperator")} />;
    if (operators)
      return <OperatorTiles operators={operators} value={operator} onChange={field.onChange} />;
    // The form says that it needs a connection, and a skeleton would never end.
    if (operatorsQuery.isPaused) return null;
    if (!operatorsQuery.error) return <OperatorTileSkeletons />;
    return (
      <Notice
        tone="error"
        message={formatError(operatorsQuery.error)}
        action={{ label: t("common.retry"), onPress: () => void operatorsQuery.refetch() }}
      />
    );
  }

  return (
    <>
      {renderOperators()}
      {fieldState.error && (
        <Text role="alert" aria-live="polite" variant="caption" weight="semibold" color="error">
          {t("checkout.operatorRequired")}
        </Text>
      )}
      <PhoneField
        control={control}
        name="payment.payerPhone"
        label={
          operator
            ? t("checkout.operatorPhone", { operator: t(`common.operators.${operator}`) })
            : t("checkout.payerPhone")
        }
        hint={t(`checkout.phoneHints.${operator ?? "none"}`)}
      />
    </>
  );
}
