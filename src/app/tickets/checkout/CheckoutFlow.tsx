import { StackActions, useNavigation } from "@react-navigation/native";
import { getErrorCode, getRemainingCount, type Event, type TicketType } from "@tamani/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView } from "react-native";
import { ActionBar } from "@/components/ActionBar";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { PendingOrderNotices } from "@/components/PendingOrderNotices";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StepStrip } from "@/components/StepStrip";
import { useMember } from "@/contexts/session";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { useOrderAttempts } from "@/lib/orders/attempts";
import { useOperators } from "@/lib/orders/paymentForm";
import { useSubmitOrder } from "@/lib/orders/submitOrder";
import { useStepBack } from "@/lib/stepBack";
import { useCheckoutForm } from "./checkoutForm";
import { ReviewStep } from "./ReviewStep";
import { getStockProblem, useSelection, type SelectionParams } from "./selection";
import { TicketsStep } from "./TicketsStep";

interface CheckoutFlowProps {
  event: Event;
  ticketTypes: TicketType[];
  selectionParams: SelectionParams;
  now: number;
}

export function CheckoutFlow({ event, ticketTypes, selectionParams, now }: CheckoutFlowProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const member = useMember();
  const isOnline = useIsOnline();
  const selection = useSelection(ticketTypes, selectionParams, now);
  const { ticketType, quantity, amountXof } = selection;
  const isFree = ticketType !== undefined && amountXof === 0;
  const checkoutForm = useCheckoutForm(event, isFree);
  const [step, setStep] = useState<"tickets" | "review">(
    selectionParams.quantity && ticketType?.id === selectionParams.ticketTypeId
      ? "review"
      : "tickets",
  );
  const { submitOrder, isSubmitting, error, clearError } = useSubmitOrder({
    onCreated: ({ id }) => navigation.dispatch(StackActions.replace("Payment", { orderId: id })),
    onError: selection.applyRefusal,
  });
  // Loads the operators while the buyer is still choosing tickets.
  useOperators();

  // The last tickets may be held by the buyer's own order, whose response has not arrived.
  const mayHoldStock = useOrderAttempts().some(
    ({ orderId, values: { item } }) =>
      orderId === null &&
      item.kind === "ticket" &&
      item.eventId === event.id &&
      item.ticketTypeId === ticketType?.id &&
      item.quantity === quantity,
  );
  const stockProblem =
    isSubmitting || mayHoldStock ? null : getStockProblem(ticketType, quantity, now);

  /** Also detaches a submission in flight, so that its payment does not start. */
  function showTicketsStep() {
    clearError();
    setStep("tickets");
  }

  useStepBack(step === "review", showTicketsStep);

  function submitForm() {
    void checkoutForm.form.handleSubmit(
      ({ payment, ...holder }) => {
        if (!ticketType) return;
        Keyboard.dismiss();
        const tickets = { eventId: event.id, ticketTypeId: ticketType.id, quantity };
        const item = { kind: "ticket" as const, ...tickets, ...holder };
        submitOrder({ item, displayedAmountXof: amountXof, payment });
      },
      // An invalid text field scrolls into view as it takes the focus, which a tile cannot do.
      (errors) => errors.payment?.operator && scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  const continueAction = { label: t("common.continue"), onPress: () => setStep("review") };
  const signInAction = {
    label: t("checkout.signIn"),
    onPress: () => navigation.navigate("SignIn"),
  };
  const submitAction = {
    label: t(isFree ? "checkout.reserve" : "checkout.pay"),
    isLoading: isSubmitting,
    onPress: submitForm,
  };
  const reviewAction = isFree && !member ? signInAction : submitAction;
  const stepAction = step === "tickets" ? continueAction : reviewAction;

  function renderNotice() {
    if (stockProblem) {
      const count = ticketType ? getRemainingCount(ticketType) : 0;
      const action = { label: t("checkout.editTickets"), onPress: showTicketsStep };
      return (
        <Notice
          tone="error"
          message={t(`checkout.stockProblems.${stockProblem}`, { count })}
          action={step === "review" ? action : undefined}
        />
      );
    }
    if (error && getErrorCode(error) !== "PRICE_CHANGED") return <ErrorNotice error={error} />;
    return (
      selection.isPriceChanged && (
        <Notice tone="warning" message={t("errors.PRICE_CHANGED", { amountXof })} />
      )
    );
  }

  return (
    <Screen
      // The action bar says what being offline means here.
      hasOfflineBanner={false}
      header={<ScreenHeader title={t("checkout.title")} />}
      footer={
        <>
          {renderNotice()}
          <ActionBar
            caption={t("checkout.total", { count: quantity })}
            amount={formatPrice(amountXof)}
            note={isOnline ? undefined : t("checkout.offline")}
            action={{ ...stepAction, isDisabled: !isOnline || stockProblem !== null }}
          />
        </>
      }
    >
      <ScrollContent key={step} ref={scrollRef}>
        <StepStrip step={step} />
        {!isSubmitting && (
          <PendingOrderNotices
            subjectId={event.id}
            onOpen={(orderId) => navigation.navigate("Payment", { orderId })}
          />
        )}
        {step === "tickets" ? (
          <TicketsStep event={event} ticketTypes={ticketTypes} selection={selection} now={now} />
        ) : (
          <ReviewStep
            event={event}
            selection={selection}
            checkoutForm={checkoutForm}
            isFree={isFree}
            onEdit={showTicketsStep}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
