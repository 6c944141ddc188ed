import type { ReactNode } from "react";
import { useSettings } from "@/contexts/settings";
import { useSessionSync } from "@/lib/account/sessionSync";
import { useScanQueueSync } from "@/lib/door/scanQueueSync";
import { useFavoriteSync } from "@/lib/favorites/favoriteSync";
import { useNotificationSync } from "@/lib/notifications/notificationSync";
import { usePendingOrderResume } from "@/lib/orders/pendingOrderResume";
import { useWalletSync } from "@/lib/wallet/walletSync";
import { OnboardingPage } from "../account/onboarding/page";
import { ErrorBoundary } from "./ErrorBoundary";
import { ScreenBoundary } from "./ScreenBoundary";

const BACKGROUND_TASKS = [
  useSessionSync,
  useWalletSync,
  useFavoriteSync,
  usePendingOrderResume,
  useNotificationSync,
  useScanQueueSync,
].map(
  (useTask: () => unknown) =>
    function BackgroundTask() {
      useTask();
      return null;
    },
);

/**
 * The tabs are always at the bottom of the stack, so their layout hosts the background tasks. A
 * task that crashes stops until the next launch, without affecting the tabs or the other tasks.
 */
export function TabsLayout({ children }: { children: ReactNode }) {
  const { isOnboarded } = useSettings();
  return (
    <>
      {BACKGROUND_TASKS.map((Task, index) => (
        <ErrorBoundary key={index}>
          <Task />
        </ErrorBoundary>
      ))}
      <ScreenBoundary>{isOnboarded ? children : <OnboardingPage />}</ScreenBoundary>
    </>
  );
}
