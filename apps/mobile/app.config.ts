import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins.js";

const CANVAS = "#0E0F12";
const ACCENT = "#FFB224";
const BUNDLE_ID = "app.studshelf";
const CAMERA_USE = "Studshelf uses the camera to identify a set, and to take photos of your sets.";

/** Room for 20,000 entries with the longest notes, in the cache and the queue at once. */
const STORAGE_MB = "512";

const apiUrl = process.env.API_URL;
if (!apiUrl || !/^https?:\/\/./.test(apiUrl)) {
  throw new Error("Set API_URL to your Studshelf server, such as https://api.example.com.");
}

const config: ExpoConfig = {
  name: "Studshelf",
  slug: "studshelf",
  version: "1.0.0",
  scheme: "studshelf",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: CANVAS,
  primaryColor: ACCENT,
  icon: "./assets/icon.png",
  extra: { apiUrl: apiUrl.replace(/\/$/, "") },
  ios: { bundleIdentifier: BUNDLE_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: CANVAS },
    // Expo's template, NetInfo and the secure store ask for these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 220, backgroundColor: CANVAS },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      // The server reads barcodes, which keeps Google's scanner out of the app. The prebuilt
      // Android library brings it along regardless, so package.json has it built from source.
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Studshelf opens only the photos that you choose for a set or your profile.",
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
  ],
};

export default withGradleProperties(config, (android) => {
  const key = "AsyncStorage_db_size_in_MB";
  android.modResults = android.modResults
    .filter((line) => !("key" in line) || line.key !== key)
    .concat({ type: "property", key, value: STORAGE_MB });
  return android;
});
