import { useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LogIn from "lucide-react-native/icons/log-in";
import ShieldOff from "lucide-react-native/icons/shield-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { CONTROL_HEIGHT, RADII } from "@/constants/layout";
import { useIsOnline } from "@/lib/network";

function ClosedScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("door.title")} />} hasOfflineBanner={false}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function SignInRequired() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ClosedScreen>
      <StateCard
        icon={LogIn}
        title={t("door.signIn.title")}
        message={t("door.signIn.message")}
        action={{ label: t("door.signIn.action"), onPress: () => navigation.navigate("SignIn") }}
      />
    </ClosedScreen>
  );
}

export function AccessRefused({ queuedCount }: { queuedCount: number }) {
  const { t } = useTranslation();
  return (
    <ClosedScreen>
      <StateCard
        icon={ShieldOff}
        tone="error"
        title={t("door.refused.title")}
        message={t("door.refused.message")}
      >
        {queuedCount > 0 && (
          <Notice
            tone="warning"
            icon={CloudUpload}
            message={t("door.refused.queued", { count: queuedCount })}
          />
        )}
      </StateCard>
    </ClosedScreen>
  );
}

function ScannerSkeleton() {
  return (
    <Stack gap="xl" align="center">
      <Skeleton width={160} height={24} radius={RADII.pill} />
      <Skeleton width={240} height={240} radius={RADII.banner} />
      <Skeleton height={140} radius={RADII.banner} />
      <Skeleton height={CONTROL_HEIGHT} radius={RADII.button} />
    </Stack>
  );
}

interface PendingDoorProps {
  error: Error | null;
  onRetry: () => unknown;
  /** The stored list is loading, which needs no network. */
  isReadingDevice?: boolean;
}

/** Shown until the event is known, from the stored list or from the server. */
export function PendingDoor({ error, onRetry, isReadingDevice }: PendingDoorProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function renderState() {
    if (isReadingDevice && !error) return <ScannerSkeleton />;
    if (!isOnline)
      return (
        <StateCard
          icon={WifiOff}
          tone="neutral"
          title={t("door.noList.title")}
          message={t("door.noList.message")}
        />
      );
    return (
      <QueryView
        query={{ data: undefined, error, refetch: onRetry }}
        skeleton={<ScannerSkeleton />}
      >
        {() => null}
      </QueryView>
    );
  }

  return <ClosedScreen>{renderState()}</ClosedScreen>;
}
