import type { ReactElement } from "react";
import { Page } from "../../Components/Page";
import { StateMessage } from "../../Components/StateMessage";
import { getDisplayName } from "../../Model/Collection/WatchFace";
import { useFace } from "../../State/collectionHooks";
import type { ScreenProps } from "../routes";
import { DETAIL_TOOLS } from "../Tools/organizeTools";
import { useToolActions } from "../Tools/useToolActions";
import { WatchDetails } from "./WatchDetails";

export function WatchDetailScreen({ route, navigation }: ScreenProps<"WatchDetail">): ReactElement {
  const { watchId } = route.params;
  const face = useFace(watchId);
  const getToolAction = useToolActions([watchId]);
  if (!face) {
    // The screen stays open, so that Undo in the toast brings the watch straight back.
    return (
      <Page title="Watch">
        <StateMessage
          icon="delete-outline"
          title="This watch is no longer installed"
          description="History can undo a delete."
          action={{ label: "Back to My Watches", onPress: () => navigation.goBack() }}
          secondaryAction={{ label: "Open History", onPress: () => navigation.navigate("History") }}
        />
      </Page>
    );
  }
  const actions = DETAIL_TOOLS.map(getToolAction).map((action) => ({
    ...action,
    isDisabled: action.isDisabled || face.protected,
  }));
  return (
    <Page title={getDisplayName(face)} actions={actions}>
      <WatchDetails face={face} />
    </Page>
  );
}
