import { useNavigation } from "@react-navigation/native";
import type { HeaderAction } from "../../Components/AppHeader";
import { useAppStores, useEntitlement, useHasHostAccess } from "../../State/storeHooks";
import type { Tool } from "./Tool";

export interface ToolAction extends HeaderAction {
  /** The tool is paid and not owned, so pressing it opens Purchase. */
  isLocked: boolean;
}

/** Turns tools into controls for `watchIds`, with the premium gate and the disabled state applied. */
export function useToolActions(watchIds: string[]): (tool: Tool) => ToolAction {
  const stores = useAppStores();
  const navigation = useNavigation();
  const isPremium = useEntitlement((state) => state.premium);
  const hasHostAccess = useHasHostAccess();
  return (tool) => {
    const isLocked = tool.paidFeature !== undefined && !isPremium;
    const lacksSelection = !tool.isCollectionWide && watchIds.length === 0;
    return {
      icon: tool.icon,
      label: tool.label,
      isLocked,
      isDisabled: lacksSelection || (!hasHostAccess && !tool.worksWithoutAccess),
      onPress: () =>
        isLocked
          ? navigation.navigate("Purchase", { feature: tool.paidFeature })
          : tool.start({ stores, navigation, watchIds }),
    };
  };
}
