import { createNavigationContainerRef } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { act, renderAsync } from "@testing-library/react-native";
import { loadRuntime } from "@/app/App";
import { Navigation } from "@/app/shell/Navigation";
import { Providers } from "@/app/shell/Providers";
import type { Runtime } from "@/contexts/runtime";
import { STORED_MEMBER, type Member } from "@/contexts/session";
import { STORED_SETTINGS, type Settings } from "@/contexts/settings";
import type { Services } from "@/services";
import { createTestServices } from "./services";

interface RenderOptions {
  params?: object;
  member?: Member;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  isOnline?: boolean;
  /** Stores device values before the first render. */
  prepare?: (runtime: Runtime) => Promise<unknown>;
}

const TAB_NAMES = ["Home", "Explore", "Competitions", "Wallet", "Profile"];

export async function createTestRuntime({ member, settings, services }: RenderOptions = {}) {
  const runtime = await loadRuntime({ ...createTestServices(), ...services });
  // Subscribers are notified after the disk write, outside the `act` scope of whatever caused it.
  const { subscribe } = runtime.deviceStore;
  runtime.deviceStore.subscribe = (listener) => subscribe(() => act(listener));
  await runtime.deviceStore.set(STORED_SETTINGS, {
    ...STORED_SETTINGS.defaultValue,
    locale: "en",
    isOnboarded: true,
    ...settings,
  });
  if (member) await runtime.deviceStore.set(STORED_MEMBER, member);
  return runtime;
}

/** Renders the app, in English, on one route. A stack route has no tabs or background tasks under it. */
export async function renderScreen(name: string, options: RenderOptions = {}) {
  const runtime = await createTestRuntime(options);
  await options.prepare?.(runtime);
  onlineManager.setOnline(options.isOnline ?? true);
  const route = { name, params: options.params };
  const initialState = {
    routes: [TAB_NAMES.includes(name) ? { name: "Tabs", state: { routes: [route] } } : route],
  };
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <Providers runtime={runtime}>
      <Navigation ref={navigation} initialState={initialState} />
    </Providers>,
  );
  return { runtime, navigation };
}
