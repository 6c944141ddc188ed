import type { ExpoConfig } from "expo/config";
import withBackupRules from "./plugins/withBackupRules";
import english from "./src/locales/native/en.json";

const APPLICATION_ID = "app.tamani";

/** Google's iOS callback scheme is its client id, reversed. */
const googleUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split(".")
  .reverse()
  .join(".");
if (!googleUrlScheme)
  throw new Error("EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is not set; see .env.example");

/** Added by the template and by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.RECORD_AUDIO",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_SETTINGS",
  // The install referrer library, through expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges: ShortcutBadger, through expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "Tamani",
  slug: "tamani",
  scheme: "tamani",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { fr: "./src/locales/native/fr.json", en: "./src/locales/native/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Optional: without it, Android gets no push token, and local reminders still work.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#FF8A00" },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 112, backgroundColor: "#0C0C1B" },
    ],
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    [
      "expo-camera",
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      { photosPermission: english.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#FF8A00" }],
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-apple-authentication",
    ["@react-native-google-signin/google-signin", { iosUrlScheme: googleUrlScheme }],
  ],
};

export default withBackupRules(config);
