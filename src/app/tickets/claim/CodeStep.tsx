import { zodResolver } from "@hookform/resolvers/zod";
import { claimCodeSchema, getErrorCode, SECOND_MS, type ClaimPurpose } from "@tamani/domain";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Stack } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { FONTS } from "@/constants/typography";
import { useSettings } from "@/contexts/settings";
import { useToast } from "@/contexts/toast";
import { useCurrentTime } from "@/lib/clock";
import { formatUnbrokenPhone } from "@/lib/phone";
import { useClaimTickets, useRequestClaimCode } from "@/lib/wallet/claim";
import { playHaptic } from "@/services/haptics";
import { StepCard } from "./StepCard";

/** A new code replaces the previous one, which may still be on its way. */
const RESEND_DELAY_SECONDS = 60;

const formSchema = z.object({ code: claimCodeSchema });

interface CodeStepProps {
  purpose: ClaimPurpose;
  phone: string;
  requestedAt: number | null;
  onResent: (requestedAt: number) => void;
  onChangePhone: () => void;
  onClaimed: (ticketCount: number) => void;
}

function isCodeRefusal(error: Error | null): boolean {
  return getErrorCode(error) === "INVALID_CLAIM_CODE";
}

function useResendDelaySeconds(requestedAt: number | null): number {
  const now = useCurrentTime(SECOND_MS);
  if (requestedAt === null) return 0;
  return RESEND_DELAY_SECONDS - Math.floor(Math.max(0, now - requestedAt) / SECOND_MS);
}

export function CodeStep({
  purpose,
  phone,
  requestedAt,
  onResent,
  onChangePhone,
  onClaimed,
}: CodeStepProps) {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const showToast = useToast();
  const claim = useClaimTickets();
  const codeRequest = useRequestClaimCode();
  const seconds = useResendDelaySeconds(requestedAt);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });

  const submitCode = handleSubmit(({ code }) => {
    codeRequest.reset();
    claim.mutate(
      { phone, code },
      {
        onSuccess({ ticketCount }) {
          playHaptic(ticketCount > 0 ? "success" : "warning");
          onClaimed(ticketCount);
        },
        onError(error) {
          playHaptic("error");
          if (isCodeRefusal(error)) setError("code", { message: "INVALID_CLAIM_CODE" });
        },
      },
    );
  });

  function resendCode() {
    claim.reset();
    codeRequest.mutate(
      { phone, purpose, locale },
      {
        onSuccess() {
          reset();
          showToast(t("wallet.claim.resent"));
          onResent(Date.now());
        },
      },
    );
  }

  return (
    <StepCard
      icon={MessageSquareText}
      heading={t("wallet.claim.codeHeading")}
      message={t("wallet.claim.codeMessage", {
        phone: formatUnbrokenPhone(phone),
      })}
    >
      <TextField
        control={control}
        name="code"
        label={t("wallet.claim.code")}
        hint={t("wallet.claim.codeHint")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      <ErrorNotice error={codeRequest.error ?? (isCodeRefusal(claim.error) ? null : claim.error)} />
      <Button
        label={t("wallet.claim.submit")}
        isLoading={claim.isPending}
        isDisabled={codeRequest.isPending}
        onPress={submitCode}
      />
      <Stack gap="none">
        <Button
          variant="link"
          isCompact
          label={seconds > 0 ? t("wallet.claim.resendIn", { seconds }) : t("wallet.claim.resend")}
          isDisabled={seconds > 0 || claim.isPending}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button
          variant="link"
          isCompact
          label={t("wallet.claim.changePhone")}
          onPress={onChangePhone}
        />
      </Stack>
    </StepCard>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: 4, textAlign: "center" },
});
