import { getErrorCode } from "@tamani/domain";
import { reloadAppAsync } from "expo";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { StateCard } from "@/components/StateCard";
import { THEMES } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { STORED_SETTINGS } from "@/contexts/settings";
import { createI18n } from "@/locales/i18n";
import { useAreFontsReady } from "./useAreFontsReady";

/** Uses no provider and no stored setting, because either may be what failed. */
export function StartupFailure({ error }: { error: unknown }) {
  const [{ t }] = useState(() => createI18n(STORED_SETTINGS.defaultValue.locale));
  const areFontsReady = useAreFontsReady();
  const isStorageError = getErrorCode(error) === "STORAGE_FAILED";

  useEffect(() => {
    hideSplashScreen();
  }, []);

  if (!areFontsReady) return null;
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <StateCard
        icon={TriangleAlert}
        tone="error"
        title={t("common.errorTitle")}
        message={t(isStorageError ? "errors.STORAGE_FAILED" : "errors.INTERNAL")}
        action={{ label: t("common.retry"), onPress: () => void reloadAppAsync() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: THEMES.dark.colors.night },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
});
