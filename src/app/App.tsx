import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { Suspense, use, useEffect } from "react";
import type { Runtime } from "@/contexts/runtime";
import { loadDeviceId } from "@/lib/deviceId";
import { connectQueriesToDevice } from "@/lib/network";
import type { Services } from "@/services";
import { DeviceStore } from "@/services/deviceStore";
import { ErrorBoundary } from "./shell/ErrorBoundary";
import { Navigation } from "./shell/Navigation";
import { Providers } from "./shell/Providers";
import { StartupFailure } from "./shell/StartupFailure";
import { useAreFontsReady } from "./shell/useAreFontsReady";

export async function loadRuntime(services: Services): Promise<Runtime> {
  const deviceStore = await DeviceStore.load();
  return { ...services, deviceStore, deviceId: await loadDeviceId(deviceStore) };
}

function LoadedApp({ runtimePromise }: { runtimePromise: Promise<Runtime> }) {
  const runtime = use(runtimePromise);
  const isReady = useAreFontsReady();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    isReady && (
      <Providers runtime={runtime}>
        <Navigation />
      </Providers>
    )
  );
}

/** Returns the root component. The splash screen stays until the stored theme is known. */
export function createApp(runtimePromise: Promise<Runtime>) {
  void preventAutoHideAsync();
  connectQueriesToDevice();
  return function App() {
    return (
      <ErrorBoundary renderFallback={(error) => <StartupFailure error={error} />}>
        <Suspense>
          <LoadedApp runtimePromise={runtimePromise} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
