import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp, loadRuntime } from "@/app/App";
import { STORED_SETTINGS, type Settings } from "@/contexts/settings";
import { abortTimedOutCalls } from "@/lib/callTimeout";
import { nativeDateTimePicker } from "@/services/dateTimePicker/nativeDateTimePicker";
import { fileSharingService } from "@/services/fileSharing";
import { getFunctionsUrl } from "./addresses";
import { browserDateTimePicker } from "./standIns/browserDateTimePicker";
import { browserFileSharing } from "./standIns/browserFileSharing";
import { preserveCoveredScreenLayout } from "./standIns/browserScreenLayout";
import { CredentialPicker, testCredentials } from "./standIns/credentials";
import { connectToEmulators } from "./standIns/emulators";
import { outlineMapService } from "./standIns/map";
import { fakePushService } from "./standIns/push";

const isBrowser = Platform.OS === "web";
const host = process.env.EXPO_PUBLIC_DEV_HOST ?? "127.0.0.1";

abortTimedOutCalls(getFunctionsUrl(host));
if (isBrowser) preserveCoveredScreenLayout();

const runtimePromise = loadRuntime({
  firebase: connectToEmulators(host, isBrowser),
  functionsUrl: getFunctionsUrl(host),
  supportUrl: "mailto:support@example.com?body={message}",
  credentials: testCredentials,
  dateTimePicker: isBrowser ? browserDateTimePicker : nativeDateTimePicker,
  map: outlineMapService,
  push: fakePushService,
  fileSharing: isBrowser ? browserFileSharing : fileSharingService,
});

/** Lets the screenshot run switch language and theme without leaving the current screen. */
async function updateSettings(changes: Partial<Settings>): Promise<void> {
  const { deviceStore } = await runtimePromise;
  await deviceStore.update(STORED_SETTINGS, (settings) => ({ ...settings, ...changes }));
}
Object.assign(globalThis, { updateSettings });

const App = createApp(runtimePromise);

registerRootComponent(function DevApp() {
  return (
    <>
      <App />
      <CredentialPicker />
    </>
  );
});
