import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useMemo, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "@/components/ToastProvider";
import { RuntimeContext, type Runtime } from "@/contexts/runtime";
import { useSettings } from "@/contexts/settings";
import { ColorSchemeContext } from "@/contexts/theme";
import { createPersistOptions, createQueryClient } from "@/lib/queryCache";
import { createI18n } from "@/locales/i18n";

function SettingsProviders({ children }: { children: ReactNode }) {
  const { locale, theme } = useSettings();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={theme === "system" ? systemScheme : theme}>
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}

export function Providers({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  return (
    <RuntimeContext value={runtime}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SettingsProviders>
            <ToastProvider>{children}</ToastProvider>
          </SettingsProviders>
        </SafeAreaProvider>
      </PersistQueryClientProvider>
    </RuntimeContext>
  );
}
