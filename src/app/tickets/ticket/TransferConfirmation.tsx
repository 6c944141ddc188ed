import { getErrorCode, type Recipient } from "@tamani/domain";
import AtSign from "lucide-react-native/icons/at-sign";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { IconBadge } from "@/components/IconBadge";
import { Notice } from "@/components/Notice";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { useIsOnline } from "@/lib/network";
import { formatRecipient } from "@/lib/transfers/recipientFormat";

interface TransferConfirmationProps {
  recipient: Recipient;
  isPending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onEdit: () => void;
}

export function TransferConfirmation({
  recipient,
  isPending,
  error,
  onConfirm,
  onEdit,
}: TransferConfirmationProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWindowNarrow = useIsWindowNarrow();
  const isOutcomeUnknown = getErrorCode(error) === "NETWORK";
  return (
    <>
      <Card borderColor="brand">
        <Row gap="md">
          {!isWindowNarrow && (
            <IconBadge icon={recipient.kind === "phone" ? MessageSquareText : AtSign} />
          )}
          <Stack gap="none" isFlexible>
            <Text variant="caption" color="secondaryText">
              {t("transfers.sendTo")}
            </Text>
            <Text variant="cardTitle">{formatRecipient(recipient)}</Text>
          </Stack>
        </Row>
        <Text variant="metadata" color="secondaryText">
          {t(`transfers.terms.${recipient.kind}`)}
        </Text>
      </Card>
      {isOutcomeUnknown ? (
        <Notice tone="warning" message={t("transfers.unknownOutcome")} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {!isOnline && !isOutcomeUnknown && <Notice tone="warning" message={t("transfers.offline")} />}
      <Button
        icon={Send}
        label={t("transfers.confirm")}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={onConfirm}
      />
      <Button
        variant="link"
        label={t("transfers.editRecipient")}
        isDisabled={isPending}
        onPress={onEdit}
      />
    </>
  );
}
