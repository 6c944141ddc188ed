import { registerRootComponent } from "expo";
import { createApp, loadRuntime } from "@/app/App";
import { abortTimedOutCalls } from "@/lib/callTimeout";
import { restartFirestoreOnReconnection } from "@/lib/firestoreConnection";
import { syncNativeTheme } from "@/lib/nativeTheme";
import { parseEnvironment } from "@/services/config";
import { createCredentialServices } from "@/services/credentials/createCredentialServices";
import { nativeDateTimePicker } from "@/services/dateTimePicker/nativeDateTimePicker";
import { fileSharingService } from "@/services/fileSharing";
import { createFirebaseClients, getProductionFunctionsUrl } from "@/services/firebase";
import { createMapboxService } from "@/services/map/createMapboxService";
import { expoPushService } from "@/services/push/expoPushService";

// Expo inlines only variables that are spelled out as `process.env.NAME`.
const environment = parseEnvironment({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
});

const functionsUrl = getProductionFunctionsUrl(environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
const firebase = createFirebaseClients(
  {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  functionsUrl,
);
restartFirestoreOnReconnection(firebase.firestore);
abortTimedOutCalls(functionsUrl);

const runtimePromise = loadRuntime({
  firebase,
  functionsUrl,
  supportUrl: environment.EXPO_PUBLIC_SUPPORT_URL,
  credentials: createCredentialServices({
    webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  dateTimePicker: nativeDateTimePicker,
  fileSharing: fileSharingService,
  map: createMapboxService(environment.EXPO_PUBLIC_MAPBOX_TOKEN),
  push: expoPushService,
}).then((runtime) => {
  syncNativeTheme(runtime.deviceStore);
  return runtime;
});

registerRootComponent(createApp(runtimePromise));
