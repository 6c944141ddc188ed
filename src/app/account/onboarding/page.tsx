import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { AppearancePicker } from "@/components/AppearancePicker";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ProviderButtons } from "@/components/ProviderButtons";
import { Text } from "@/components/Text";
import { WelcomeLayout } from "@/components/WelcomeLayout";
import { useUpdateSettings } from "@/contexts/settings";

export function OnboardingPage() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { mutate: finishOnboarding, error } = useMutation({
    mutationFn: () => updateSettings({ isOnboarded: true }),
  });
  return (
    <WelcomeLayout>
      <AppearancePicker />
      <Divider />
      <ErrorNotice error={error} />
      <ProviderButtons
        leading={<Button label={t("account.continueAsGuest")} onPress={() => finishOnboarding()} />}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t("account.guestHint")}
      </Text>
    </WelcomeLayout>
  );
}
