import type { ExpoConfig } from "expo/config";
import english from "./src/locales/native/en.json";

const APPLICATION_ID = "app.tamani";

/** Google's iOS callback scheme is its client id, reversed. */
const googleUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split(".")
  .reverse()
  .join(".");
if (!googleUrlScheme)
  throw new Error("EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is not set; see .env.example");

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
    // Added by the template and by libraries, for features that the app does not use.
    blockedPermissions: [
      "RECORD_AUDIO",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_SETTINGS",
    ].map((name) => `android.permission.${name}`),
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

export default config;
