// Lets this file import the app's TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { readBuildOptions } from "./plugins/buildOptions";
import { withHostAccess } from "./plugins/withHostAccess";

const UNUSED_PERMISSIONS = [
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  // react-native-tcp-socket needs it only to bind to a named network interface.
  "CHANGE_NETWORK_STATE",
  // expo-secure-store needs them only for values that require authentication.
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

/** A .watch file has no registered type, so apps hand it over as a binary or a zip. A backup is a zip. */
const OPENED_MIME_TYPES = ["application/octet-stream", "application/zip", "application/x-zip-compressed"];

const { variant, feedUrl, siteUrl } = readBuildOptions(process.env);

const config: ExpoConfig = {
  name: variant.appName,
  slug: "watchroll",
  version,
  platforms: ["android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  android: {
    package: variant.packageName,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: variant.iconBackground,
    },
    // The index, journal and folder grant describe this phone, and the FTP password must not leave it.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
  },
  plugins: [
    ["expo-dev-client", { addGeneratedScheme: variant.name === "development" }],
    ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
    // Its rules also cover device-to-device transfer, which `allowBackup` does not stop from API 31.
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#EDF2F1",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#0F1515" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { feedUrl, siteUrl },
};

export default withHostAccess(config);
