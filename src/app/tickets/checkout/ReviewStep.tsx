import type { Event } from "@tamani/domain";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import UserRound from "lucide-react-native/icons/user-round";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { PaymentFields } from "@/components/PaymentFields";
import { PhoneField } from "@/components/PhoneField";
import { Row } from "@/components/Stack";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { Toggle } from "@/components/Toggle";
import { useMember } from "@/contexts/session";
import { useTicketSummaryFormat } from "@/lib/wallet/ticketSummary";
import type { CheckoutForm } from "./checkoutForm";
import type { Selection } from "./selection";

interface ReviewStepProps {
  event: Event;
  selection: Selection;
  checkoutForm: CheckoutForm;
  isFree: boolean;
  onEdit: () => void;
}

export function ReviewStep({ event, selection, checkoutForm, isFree, onEdit }: ReviewStepProps) {
  const { t } = useTranslation();
  const formatSummary = useTicketSummaryFormat();
  const isGuest = useMember() === null;
  const { form, isPaidByOther, setIsPaidByOther } = checkoutForm;
  const { ticketType, quantity } = selection;

  const nameField = (
    <TextField
      control={form.control}
      name="holderName"
      label={t("checkout.holderName")}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );

  return (
    <FormProvider {...form}>
      <SummaryCard
        imageId={event.coverImageId}
        title={event.title}
        subtitle={formatSummary(ticketType && `${quantity} × ${ticketType.name}`, event)}
        accessory={
          <IconButton
            isPlain
            icon={Pencil}
            color="link"
            label={t("checkout.editOrder")}
            onPress={onEdit}
          />
        }
      />
      {isFree ? (
        <Card title={t("checkout.freeTitle")}>
          {isGuest ? (
            <Notice tone="info" icon={UserRound} message={t("checkout.freeNeedsAccount")} />
          ) : (
            nameField
          )}
        </Card>
      ) : (
        <>
          <Card title={t("checkout.payWith")}>
            <PaymentFields />
            {nameField}
            <Toggle
              label={t("checkout.paidByOther")}
              value={isPaidByOther}
              onChange={setIsPaidByOther}
            />
            {isPaidByOther && (
              <PhoneField
                control={form.control}
                name="holderPhone"
                label={t("checkout.holderPhone")}
                hint={t("checkout.holderPhoneHint")}
              />
            )}
          </Card>
          <Row justify="center">
            <Icon icon={Lock} size={16} color="secondaryText" />
            <Text variant="metadata" color="secondaryText">
              {t("checkout.pinNotice")}
            </Text>
          </Row>
        </>
      )}
    </FormProvider>
  );
}
