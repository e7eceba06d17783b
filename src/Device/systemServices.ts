import { setStringAsync } from "expo-clipboard";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import type { AppServices } from "../Services/AppServices";

const KEEP_AWAKE_TAG = "operation";

/** The services that are one library call each. */
export const systemServices = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async copyToClipboard(text) {
    await setStringAsync(text);
  },
  async setKeepAwake(isEnabled) {
    // Both calls reject once the activity is destroyed, and then there is no screen to keep on.
    await (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(() => undefined);
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
} satisfies Partial<AppServices>;
