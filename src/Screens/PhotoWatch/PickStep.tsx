import type { ReactElement } from "react";
import { PageScrollView } from "../../Components/Page";
import { StateMessage } from "../../Components/StateMessage";
import { describeError } from "../../Model/errors";
import { useAppStores } from "../../State/storeHooks";

interface PickStepProps {
  isPermissionDenied: boolean;
  onPick(): void;
}

export function PickStep({ isPermissionDenied, onPick }: PickStepProps): ReactElement {
  const { services, overlay } = useAppStores();
  const openSettings = (): void =>
    void services.openSystemSettings().catch((error: unknown) => overlay.getState().showToast(describeError(error)));
  return (
    <PageScrollView>
      {isPermissionDenied ? (
        <StateMessage
          icon="image-lock-outline"
          title="No access to your photos"
          description="Allow Watchroll to see photos in the phone's settings, then try again."
          action={{ label: "Open settings", onPress: openSettings }}
          secondaryAction={{ label: "Try again", onPress: onPick }}
        />
      ) : (
        <StateMessage
          icon="image-plus-outline"
          title="Wear a photo"
          description="Crop it and choose the hands. The watch keeps no location data."
          action={{ label: "Choose photo", icon: "image-outline", onPress: onPick }}
        />
      )}
    </PageScrollView>
  );
}
