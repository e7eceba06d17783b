import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PaidFeature } from "../Model/paidFeatures";

export type HomeTab = "installed" | "sd" | "downloaded" | "backups" | "popular";

export type RouteParameters = {
  Home: { tab?: HomeTab } | undefined;
  Setup: undefined;
  WatchDetail: { watchId: string };
  History: undefined;
  BackupBrowser: { fileName: string };
  PhotoWatch: undefined;
  /** `feature` is the one that the user asked for. */
  Purchase: { feature?: PaidFeature } | undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Route>;

// Types `useNavigation()` everywhere, as React Navigation's documentation describes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
