import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { phoneInputSchema, type ClaimPurpose } from "@tamani/domain";
import Gift from "lucide-react-native/icons/gift";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ListRow } from "@/components/ListRow";
import { PhoneField } from "@/components/PhoneField";
import { useMember } from "@/contexts/session";
import { useSettings } from "@/contexts/settings";
import { createPhoneInput, useDefaultCountry } from "@/lib/phone";
import { useRequestClaimCode } from "@/lib/wallet/claim";
import { StepCard } from "./StepCard";

const formSchema = z.object({ phone: phoneInputSchema });

interface PhoneStepProps {
  purpose: ClaimPurpose;
  initialPhone: string | null;
  /** `requestedAt` is null when the user already has a code. */
  onContinue: (phone: string, requestedAt: number | null) => void;
}

export function PhoneStep({ purpose, initialPhone, onContinue }: PhoneStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useSettings();
  const isGuest = useMember() === null;
  const defaultCountry = useDefaultCountry();
  const codeRequest = useRequestClaimCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone: createPhoneInput(initialPhone, defaultCountry) },
  });

  const requestCode = {
    label: t("wallet.claim.sendCode"),
    isLoading: codeRequest.isPending,
    onPress: handleSubmit(({ phone }) =>
      codeRequest.mutate(
        { phone, purpose, locale },
        { onSuccess: () => onContinue(phone, Date.now()) },
      ),
    ),
  };
  const enterCode = {
    label: t("wallet.claim.haveCode"),
    onPress: handleSubmit(({ phone }) => onContinue(phone, null)),
  };
  // The recipient of a transfer arrives with a code, which a new one would replace.
  const isRecovery = purpose === "recovery";

  return (
    <>
      <StepCard
        icon={isRecovery ? Smartphone : Gift}
        heading={t(`wallet.claim.${purpose}.heading`)}
        message={t(`wallet.claim.${purpose}.message`)}
      >
        <PhoneField control={control} name="phone" label={t("wallet.claim.phone")} />
        <ErrorNotice error={codeRequest.error} />
        <Button {...(isRecovery ? requestCode : enterCode)} />
        <Button variant="link" {...(isRecovery ? enterCode : requestCode)} />
      </StepCard>
      {isRecovery && isGuest && (
        <Card isFlush>
          <ListRow
            icon={UserRound}
            tone="info"
            title={t("wallet.claim.memberTitle")}
            subtitle={t("wallet.claim.memberHint")}
            onPress={() => navigation.navigate("SignIn")}
          />
        </Card>
      )}
    </>
  );
}
