import {
  HOUR_MS,
  listOperatorsContract,
  operatorSchema,
  phoneInputSchema,
  type Country,
} from "@tamani/domain";
import { z } from "zod";
import { useCallableQuery } from "../callableHooks";
import { createPhoneInput } from "../phone";
import type { OrderValues } from "./attempts";

/** The `payment` field of an order form. Its output is the `payment` of `createOrder`. */
export const paymentFormSchema = z.object({
  operator: operatorSchema.nullable().pipe(z.enum(operatorSchema.options, "REQUIRED")),
  payerPhone: phoneInputSchema,
});
export type PaymentFormValues = z.input<typeof paymentFormSchema>;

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
