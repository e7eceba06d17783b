import type { NavigationProp } from "@react-navigation/native";
import type { IconName } from "../../Components/AppIcon";
import type { PaidFeature } from "../../Model/paidFeatures";
import type { AppStores } from "../../State/createAppStores";
import type { RouteParameters } from "../routes";

export interface ToolContext {
  stores: AppStores;
  navigation: Pick<NavigationProp<RouteParameters>, "navigate">;
  /** The selected faces, in selection order. */
  watchIds: string[];
}

/** One row of the tool table. */
export interface Tool {
  label: string;
  icon: IconName;
  /** Acts on the whole collection, so it needs no selection. */
  isCollectionWide?: boolean;
  /** Works from the index alone, so it stays enabled while the host directory is out of reach. */
  worksWithoutAccess?: boolean;
  paidFeature?: PaidFeature;
  start(context: ToolContext): void;
}

export interface ToolGroup {
  title: string;
  tools: Tool[];
}
