import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { ErrorBoundary } from "./ErrorBoundary";

function CrashPage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <StateCard
          icon={TriangleAlert}
          tone="error"
          title={t("common.crashTitle")}
          message={t("common.crashMessage")}
          action={{ label: t("common.retry"), onPress: onRetry }}
          secondaryAction={{
            label: t("common.openWallet"),
            onPress: () => navigation.navigate("Tabs", { screen: "Wallet" }, { pop: true }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Confines a rendering error to its screen, so that the wallet stays reachable. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary renderFallback={(_error, retry) => <CrashPage onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}
