import { useIsFocused } from "@react-navigation/native";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { THEMES } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { Card } from "../Card";
import { Logo } from "../Logo";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

const STAGE_IMAGE = require("../../../assets/onboarding.webp");

const { night } = THEMES.dark.colors;
/** iOS fades "transparent" through black, so the gradient uses the page colour with alpha. */
const FADE_COLORS = [`${night}00`, `${night}73`, night] as const;

interface WelcomeLayoutProps {
  /** Shown at the top of the picture. */
  backButton?: ReactNode;
  children: ReactNode;
}

/** The near-black page of onboarding and sign-in: the stage, the brand and one card. */
export function WelcomeLayout({ backButton, children }: WelcomeLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden style={styles.picture}>
        <Image source={STAGE_IMAGE} contentFit="cover" style={StyleSheet.absoluteFill} />
        <LinearGradient colors={FADE_COLORS} locations={[0.2, 0.6, 1]} style={styles.fade} />
      </View>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <Stack align="flex-start" style={styles.top}>
          {backButton}
        </Stack>
        <Stack gap="sm" style={styles.brand}>
          <Row gap="md">
            <Logo size={48} />
            <Text role="heading" variant="display" color="onFill">
              Tamani
            </Text>
          </Row>
          <Text variant="control" weight="regular" color="onFill">
            {t("account.tagline")}
          </Text>
        </Stack>
        <Card>{children}</Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: night },
  picture: { position: "absolute", top: 0, left: 0, right: 0, height: "54%" },
  fade: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.lg },
  top: { flexGrow: 1 },
  brand: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
