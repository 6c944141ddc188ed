import type { StaticScreenProps } from "@react-navigation/native";
import { claimPurposeSchema, type ClaimPurpose } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { useStepBack } from "@/lib/stepBack";
import { ClaimOutcome } from "./ClaimOutcome";
import { CodeStep } from "./CodeStep";
import { PhoneStep } from "./PhoneStep";

type Step =
  | { name: "phone"; phone: string | null }
  | { name: "code"; phone: string; requestedAt: number | null }
  | { name: "outcome"; ticketCount: number };

export function ClaimPage({ route }: StaticScreenProps<{ purpose: ClaimPurpose }>) {
  const { t } = useTranslation();
  const purpose = claimPurposeSchema.catch("recovery").parse(route.params.purpose);
  const [step, setStep] = useState<Step>({ name: "phone", phone: null });

  function showPhoneStep() {
    if (step.name === "code") setStep({ name: "phone", phone: step.phone });
  }

  useStepBack(step.name === "code", showPhoneStep);

  return (
    <Screen header={<ScreenHeader title={t(`wallet.claim.${purpose}.title`)} />}>
      <ScrollContent>
        {step.name === "phone" && (
          <PhoneStep
            purpose={purpose}
            initialPhone={step.phone}
            onContinue={(phone, requestedAt) => setStep({ name: "code", phone, requestedAt })}
          />
        )}
        {step.name === "code" && (
          <CodeStep
            purpose={purpose}
            phone={step.phone}
            requestedAt={step.requestedAt}
            onResent={(requestedAt) => setStep({ ...step, requestedAt })}
            onChangePhone={showPhoneStep}
            onClaimed={(ticketCount) => setStep({ name: "outcome", ticketCount })}
          />
        )}
        {step.name === "outcome" && <ClaimOutcome ticketCount={step.ticketCount} />}
      </ScrollContent>
    </Screen>
  );
}
