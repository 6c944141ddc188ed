import type { GuestPurchases } from "@tamani/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { CONTROL_HEIGHT, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { useAvailableProviders, useSignIn } from "@/lib/account/signIn";
import { Button } from "../Button";
import { ErrorNotice } from "../ErrorNotice";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { ProviderButton } from "./ProviderButton";

interface ProviderButtonsProps {
  /** The ways to go on without signing in, above and below the providers. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onSignedIn?: (guestPurchases: GuestPurchases) => void;
}

/** Signs in with Google or Apple, and shows the progress or failure of the attempt. */
export function ProviderButtons({ leading, trailing, onSignedIn }: ProviderButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const providers = useAvailableProviders();
  const { startSignIn, cancelSignIn, isPending, error } = useSignIn(onSignedIn);

  if (isPending)
    return (
      <Stack>
        <Stack align="center" justify="center" aria-live="polite" style={styles.progress}>
          <ActivityIndicator size="large" color={colors.brand} />
          <Text weight="semibold">{t("account.signIn.pending")}</Text>
        </Stack>
        <Button variant="secondary" label={t("common.cancel")} onPress={cancelSignIn} />
      </Stack>
    );
  return (
    <Stack>
      <ErrorNotice error={error} />
      {leading}
      {providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} onPress={() => startSignIn(provider)} />
      ))}
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: 2 * CONTROL_HEIGHT + SPACING.md } });
