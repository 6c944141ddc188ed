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
const FADE_COLORS = [`${night}00`, `${night}80`, night] as const;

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
    <ScrollView style={styles.page} contentContainerStyle={styles.content} bounces={false}>
      {isFocused && <StatusBar style="light" />}
      {/* The picture takes the height that the card leaves, so the brand is always on its fade. */}
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={STAGE_IMAGE} contentFit="cover" style={StyleSheet.absoluteFill} />
          <LinearGradient colors={FADE_COLORS} locations={[0.1, 0.6, 1]} style={styles.fade} />
        </View>
        <Stack align="flex-start">{backButton}</Stack>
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
      </View>
      <Card style={[styles.card, { marginBottom: insets.bottom + SPACING.lg }]}>{children}</Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: night },
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  fade: { flex: 1 },
  brand: { paddingHorizontal: SPACING.xs },
  card: { marginHorizontal: SPACING.lg },
});
