import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";
import { HOST_PACKAGE_NAME, HOST_PREMIUM_PACKAGE_NAME } from "../src/Model/Format/hostLayout";

const STORAGE_PERMISSIONS = ["android.permission.READ_EXTERNAL_STORAGE", "android.permission.WRITE_EXTERNAL_STORAGE"];
const LAST_DIRECT_ACCESS_API_LEVEL = "29";

/** Lets the app see the host app, and reach its directory by path on the Android versions that allow it. */
export const withHostAccess: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;

    // From API 30, a package that is not named here appears not to be installed.
    const [queries = {}, ...otherQueries] = manifest.queries;
    const hostPackages = [HOST_PACKAGE_NAME, HOST_PREMIUM_PACKAGE_NAME].map((name) => ({
      $: { "android:name": name },
    }));
    manifest.queries = [{ ...queries, package: hostPackages }, ...otherQueries];

    // Expo's libraries declare these up to API 32, so the merger is told to take this limit.
    const storageLimit = {
      "android:maxSdkVersion": LAST_DIRECT_ACCESS_API_LEVEL,
      "tools:replace": "android:maxSdkVersion",
    };
    manifest["uses-permission"] = [
      ...(manifest["uses-permission"] ?? []).filter(({ $ }) => !STORAGE_PERMISSIONS.includes($["android:name"])),
      ...STORAGE_PERMISSIONS.map((name) => ({ $: { "android:name": name, ...storageLimit } })),
    ];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:requestLegacyExternalStorage"] = "true";
    return modConfig;
  });
