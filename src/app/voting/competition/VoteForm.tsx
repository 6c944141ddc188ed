import { zodResolver } from "@hookform/resolvers/zod";
import { formatPhoneNumber, type Contestant, type VotePack } from "@tamani/domain";
import { useEffect, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { OperatorBadge } from "@/components/OperatorBadge";
import { PaymentFields } from "@/components/PaymentFields";
import { PendingOrderNotices } from "@/components/PendingOrderNotices";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/lib/network";
import { useOrderAttempts, type OrderValues } from "@/lib/orders/attempts";
import {
  getPaymentDefaults,
  paymentFormSchema,
  type PaymentFormValues,
} from "@/lib/orders/paymentForm";
import { useSubmitOrder } from "@/lib/orders/submitOrder";
import { useDefaultCountry } from "@/lib/phone";
import { VotePackTiles } from "./VotePackTiles";

const voteFormSchema = z.object({ payment: paymentFormSchema });

interface LastPaymentProps {
  payment: NonNullable<OrderValues["payment"]>;
  onEdit: () => void;
}

/** One line in place of the fields, so that the pay button needs no scrolling. */
function LastPayment({ payment: { operator, payerPhone }, onEdit }: LastPaymentProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <OperatorBadge operator={operator} />
      <Stack gap="none" isFlexible>
        <Text weight="bold">{t(`common.operators.${operator}`)}</Text>
        <Text variant="metadata" color="secondaryText">
          {formatPhoneNumber(payerPhone, "NATIONAL")}
        </Text>
      </Stack>
      <Button isCompact variant="link" label={t("voting.sheet.editPayment")} onPress={onEdit} />
    </Row>
  );
}

interface VoteFormProps {
  contestant: Contestant;
  votePacks: VotePack[];
  /** What was entered before the sheet was last closed without an order. */
  paymentDraft: PaymentFormValues | null;
  onPaymentEdit: (paymentDraft: PaymentFormValues) => void;
  onOpenOrder: (orderId: string) => void;
}

/** Starts from the pack, operator and phone last used on this device. */
export function VoteForm({
  contestant,
  votePacks,
  paymentDraft,
  onPaymentEdit,
  onOpenOrder,
}: VoteFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const country = useDefaultCountry();
  const { id: contestantId, competitionId } = contestant;
  const lastValues = useOrderAttempts().map(({ values }) => values);
  const lastPayment = lastValues.find(({ payment }) => payment !== null)?.payment;
  const [lastVotePackId] = lastValues.flatMap(({ item }) =>
    item.kind === "vote" && item.competitionId === competitionId ? item.votePackId : [],
  );

  const [votePackId, setVotePackId] = useState(lastVotePackId);
  const [keptPayment, setKeptPayment] = useState(paymentDraft ? null : lastPayment);
  const votePack = votePacks.find(({ id }) => id === votePackId) ?? votePacks[0];
  const form = useForm({
    resolver: zodResolver(voteFormSchema),
    defaultValues: { payment: paymentDraft ?? getPaymentDefaults(lastPayment, country) },
  });
  const enteredPayment = useWatch({ control: form.control, name: "payment" });
  useEffect(() => {
    if (!keptPayment) onPaymentEdit(enteredPayment);
  }, [enteredPayment, keptPayment, onPaymentEdit]);

  const showPaymentFields = () => setKeptPayment(null);
  const { submitOrder, isSubmitting, error } = useSubmitOrder({
    onCreated: ({ id }) => onOpenOrder(id),
  });

  const submitForm = form.handleSubmit(({ payment }) => {
    if (!votePack) return;
    Keyboard.dismiss();
    const item = { kind: "vote" as const, competitionId, contestantId, votePackId: votePack.id };
    submitOrder({ item, displayedAmountXof: votePack.priceXof, payment });
  }, showPaymentFields);

  return (
    <FormProvider {...form}>
      {!isSubmitting && <PendingOrderNotices subjectId={competitionId} onOpen={onOpenOrder} />}
      <VotePackTiles
        votePacks={votePacks}
        value={votePack}
        onChange={({ id }) => setVotePackId(id)}
      />
      <Divider />
      {keptPayment ? (
        <LastPayment payment={keptPayment} onEdit={showPaymentFields} />
      ) : (
        <PaymentFields />
      )}
      {!isOnline && <Notice tone="warning" message={t("voting.offline")} />}
      <ErrorNotice error={error} />
      <Button
        label={t("voting.sheet.pay", { amountXof: votePack?.priceXof ?? 0 })}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={() => void submitForm()}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t("checkout.pinNotice")}
      </Text>
    </FormProvider>
  );
}
