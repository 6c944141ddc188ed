import { zodResolver } from "@hookform/resolvers/zod";
import {
  getCity,
  personNameSchema,
  phoneInputSchema,
  type Event,
  type PhoneInput,
} from "@tamani/domain";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useMember } from "@/contexts/session";
import { useOrderAttempts } from "@/lib/orders/attempts";
import {
  getPaymentDefaults,
  paymentFormSchema,
  type PaymentFormValues,
} from "@/lib/orders/paymentForm";
import { createPhoneInput } from "@/lib/phone";

/** A hidden field keeps what was typed in it, but is neither validated nor sent. */
function createHiddenFieldSchema<Input>() {
  return z.custom<Input>().transform(() => null);
}

function createCheckoutSchema(isFree: boolean, hasHolderPhone: boolean) {
  return z.object({
    payment: isFree ? createHiddenFieldSchema<PaymentFormValues>() : paymentFormSchema,
    holderName: personNameSchema,
    holderPhone: hasHolderPhone ? phoneInputSchema : createHiddenFieldSchema<PhoneInput>(),
  });
}

/** The review step's form, filled from the last order placed on this device. */
export function useCheckoutForm(event: Event, isFree: boolean) {
  const memberName = useMember()?.displayName;
  const attempts = useOrderAttempts();
  const lastItem = attempts.map(({ values }) => values.item).find((item) => item.kind === "ticket");
  const lastPaidValues = attempts.find(({ values }) => values.payment !== null)?.values;
  const lastHolderPhone =
    lastPaidValues?.item.kind === "ticket" ? lastPaidValues.item.holderPhone : null;
  const { country } = getCity(event.cityId);
  const [isPaidByOther, setIsPaidByOther] = useState(lastHolderPhone !== null);

  const form = useForm({
    resolver: zodResolver(createCheckoutSchema(isFree, isPaidByOther && !isFree)),
    defaultValues: {
      payment: getPaymentDefaults(lastPaidValues?.payment, country),
      holderName: lastItem?.holderName ?? "",
      holderPhone: createPhoneInput(lastHolderPhone, country),
    },
  });

  // An effect rather than a default, because a guest can sign in with the form open.
  const { getValues, setValue } = form;
  useEffect(() => {
    if (memberName && getValues("holderName") === "") setValue("holderName", memberName);
  }, [getValues, memberName, setValue]);

  return { form, isPaidByOther, setIsPaidByOther };
}

export type CheckoutForm = ReturnType<typeof useCheckoutForm>;
