import {
  formatPhoneNumber,
  getPhoneCountry,
  HOUR_MS,
  listOperatorsContract,
  operatorSchema,
  phoneInputSchema,
  type Country,
  type PhoneInput,
} from "@tamani/domain";
import { z } from "zod";
import { useCallableQuery } from "../callableHooks";
import type { OrderValues } from "./attempts";

/** The `payment` field of an order form. Its output is the `payment` of `createOrder`. */
export const paymentFormSchema = z.object({
  operator: operatorSchema.nullable().pipe(z.enum(operatorSchema.options, "REQUIRED")),
  payerPhone: phoneInputSchema,
});
export type PaymentFormValues = z.input<typeof paymentFormSchema>;

export function createPhoneInput(e164: string | null, defaultCountry: Country): PhoneInput {
  return e164 === null
    ? { country: defaultCountry, text: "" }
    : { country: getPhoneCountry(e164), text: formatPhoneNumber(e164, "NATIONAL") };
}

export function getPaymentDefaults(
  lastPayment: OrderValues["payment"] | undefined,
  defaultCountry: Country,
): PaymentFormValues {
  return {
    operator: lastPayment?.operator ?? null,
    payerPhone: createPhoneInput(lastPayment?.payerPhone ?? null, defaultCountry),
  };
}

export function useOperators() {
  return useCallableQuery(listOperatorsContract, {}, { isPersisted: true, staleTime: HOUR_MS });
}
