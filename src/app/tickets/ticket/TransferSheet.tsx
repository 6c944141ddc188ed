import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import {
  getCity,
  getErrorCode,
  recipientInputSchema,
  type ErrorCode,
  type Recipient,
  type Ticket,
} from "@tamani/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { useMember } from "@/contexts/session";
import type { useTransferTicket } from "@/lib/transfers/transfers";
import { useTicketSummaryFormat } from "@/lib/wallet/ticketSummary";
import { playHaptic } from "@/services/haptics";
import { RecipientField } from "./RecipientField";
import { TransferConfirmation } from "./TransferConfirmation";

const formSchema = z.object({ recipient: recipientInputSchema });
const RECIPIENT_ERROR_CODES: ErrorCode[] = ["RECIPIENT_NOT_FOUND", "RECIPIENT_IS_SENDER"];

interface TransferSheetProps {
  ticket: Ticket;
  transfer: ReturnType<typeof useTransferTicket>;
  isOpen: boolean;
  onClose: () => void;
}

function SignInInvitation({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSignIn() {
    onLeave();
    navigation.navigate("SignIn");
  }

  return (
    <>
      <Text color="secondaryText">{t("transfers.signInMessage")}</Text>
      <Button label={t("account.signIn.action")} onPress={openSignIn} />
    </>
  );
}

/** The form outlives the sheet, so that closing it by accident loses no typed text. */
export function TransferSheet({ ticket, transfer, isOpen, onClose }: TransferSheetProps) {
  const { t } = useTranslation();
  const formatSummary = useTicketSummaryFormat();
  const isMember = useMember() !== null;
  const [recipient, setRecipient] = useState<Recipient | null>(null);
  const isTyping = isMember && recipient === null;
  const { event } = ticket;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { recipient: { country: getCity(event.cityId).country, text: "" } },
  });
  const reviewRecipient = handleSubmit((values) => setRecipient(values.recipient));

  function editRecipient() {
    transfer.reset();
    setRecipient(null);
  }

  function closeSheet() {
    // The sheet stays until the outcome is known, or the holder could show a code that is void.
    if (transfer.isPending) return;
    editRecipient();
    onClose();
  }

  function showRefusal(error: Error) {
    playHaptic("error");
    const code = getErrorCode(error);
    if (!RECIPIENT_ERROR_CODES.includes(code)) return;
    editRecipient();
    setError("recipient", { message: code });
  }

  return (
    <Sheet
      title={t(recipient ? "transfers.confirmTitle" : "transfers.title")}
      isOpen={isOpen}
      onClose={closeSheet}
    >
      {/* While the sender types, the field needs the room above the keyboard. */}
      {!isTyping && (
        <SummaryCard
          imageId={event.coverImageId}
          title={event.title}
          subtitle={formatSummary(ticket.ticketTypeName, event)}
        />
      )}
      {!isMember && <SignInInvitation onLeave={closeSheet} />}
      {isTyping && (
        <>
          <Text color="secondaryText">{t("transfers.introduction")}</Text>
          <RecipientField control={control} onSubmit={reviewRecipient} />
          <Button label={t("common.continue")} onPress={reviewRecipient} />
        </>
      )}
      {isMember && recipient && (
        <TransferConfirmation
          recipient={recipient}
          isPending={transfer.isPending}
          error={transfer.error}
          onConfirm={() => transfer.mutate({ ticket, recipient }, { onError: showRefusal })}
          onEdit={editRecipient}
        />
      )}
    </Sheet>
  );
}
