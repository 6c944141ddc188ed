import type { ReactNode } from "react";
import { useSettings } from "@/contexts/settings";
import { useSessionSync } from "@/lib/account/sessionSync";
import { useScanQueueSync } from "@/lib/door/scanQueueSync";
import { useFavoriteSync } from "@/lib/favorites/favoriteSync";
import { useNotificationSync } from "@/lib/notifications/notificationSync";
import { usePendingOrderResume } from "@/lib/orders/pendingOrderResume";
import { useWalletSync } from "@/lib/wallet/walletSync";
import { OnboardingPage } from "../account/onboarding/page";

/** The tabs are always at the bottom of the stack, so their layout hosts the background work. */
function BackgroundTasks() {
  useSessionSync();
  useWalletSync();
  useFavoriteSync();
  usePendingOrderResume();
  useNotificationSync();
  useScanQueueSync();
  return null;
}

export function TabsLayout({ children }: { children: ReactNode }) {
  const { isOnboarded } = useSettings();
  return (
    <>
      <BackgroundTasks />
      {isOnboarded ? children : <OnboardingPage />}
    </>
  );
}
