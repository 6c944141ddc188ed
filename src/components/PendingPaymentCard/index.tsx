import type { Operator, Order } from "@tamani/domain";
import ExternalLink from "lucide-react-native/icons/external-link";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { useOrderAttempts } from "@/lib/orders/attempts";
import { hasPaymentPage, useIsPaymentStarting, useStartPayment } from "@/lib/orders/startPayment";
import { formatUnbrokenPhone } from "@/lib/phone";
import { Button } from "../Button";
import { Card } from "../Card";
import { Divider } from "../Divider";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";
import { Text } from "../Text";
import { Countdown } from "./Countdown";
import { Instructions } from "./Instructions";

interface PendingPaymentCardProps {
  order: Order;
  operator: Operator;
  clockOffsetMs: number | null;
  /** What is held for the buyer meanwhile. */
  note: string;
  /** What happens once the payment is confirmed. */
  lastInstruction: string;
}

function getPhase(order: Order, operator: Operator, isStarting: boolean) {
  if (!order.isPaymentStarted) return isStarting ? "starting" : "unstarted";
  return hasPaymentPage(operator) ? "page" : "prompt";
}

/** The countdown of a pending order and what the payer must do with its operator. */
export function PendingPaymentCard({
  order,
  operator,
  clockOffsetMs,
  note,
  lastInstruction,
}: PendingPaymentCardProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const isOnline = useIsOnline();
  const startPayment = useStartPayment();
  const isStarting = useIsPaymentStarting(order.id);
  const payment = useOrderAttempts().find(({ orderId }) => orderId === order.id)?.values.payment;
  const phase = getPhase(order, operator, isStarting);
  const values = {
    operator: t(`common.operators.${operator}`),
    amount: formatAmount(order.amountXof),
    recipient: payment
      ? t("payment.toPhone", { phone: formatUnbrokenPhone(payment.payerPhone, "NATIONAL") })
      : t("payment.toPayer"),
  };
  const startAction = {
    isLoading: isStarting,
    isDisabled: !isOnline,
    onPress: () => startPayment.mutate(order.id),
  };

  return (
    <Card borderColor="brand" style={styles.card}>
      <Countdown order={order} clockOffsetMs={phase === "starting" ? null : clockOffsetMs} />
      <Text role="heading" aria-live="polite" variant="section" align="center">
        {t(`payment.phases.${phase}.title`, values)}
      </Text>
      <Text color="secondaryText" align="center">
        <Trans
          t={t}
          i18nKey={`payment.phases.${phase}.message`}
          values={values}
          components={{ strong: <Text weight="bold" /> }}
        />{" "}
        {note}
      </Text>
      {!isOnline && <Notice tone="warning" message={t("payment.offline")} />}
      <ErrorNotice error={startPayment.error} />
      {phase === "unstarted" && <Button label={t("payment.payNow")} {...startAction} />}
      {phase === "page" && startPayment.data?.paymentUrl === null && (
        <Notice tone="warning" message={t("payment.pageNotReady", values)} />
      )}
      {phase === "page" && (
        <Button label={t("payment.openPage", values)} icon={ExternalLink} {...startAction} />
      )}
      {order.isPaymentStarted && (
        <>
          <Divider />
          <Instructions
            lines={[
              t(`payment.instructions.${operator}.first`),
              t(`payment.instructions.${operator}.second`),
              lastInstruction,
            ]}
          />
        </>
      )}
      {phase === "prompt" && (
        <Text variant="caption" color="secondaryText">
          {t("payment.noPrompt", values)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xl } });
