import { useState } from "react";
import { getInitialRegion } from "../../Model/PhotoWatch/cropRegion";
import { PHOTO_SIZE_PIXELS } from "../../Model/PhotoWatch/photoWatch";
import type { CropRegion, Photo } from "../../Services/PhotoService";
import { useAppStores } from "../../State/storeHooks";

interface CropSelection {
  photo: Photo;
  region: CropRegion;
}

type PhotoCropState =
  | { step: "picking"; isPermissionDenied: boolean }
  | ({ step: "cropping" | "encoding" } & CropSelection)
  | ({ step: "cropped"; photoJpeg: Uint8Array } & CropSelection);

interface PhotoCrop {
  state: PhotoCropState;
  pickPhoto(): void;
  /** Shows the crop step with `selection`. */
  editCrop(selection: CropSelection): void;
  finishCrop(selection: CropSelection): void;
}

/** The way from the gallery to the cropped JPEG. A failure keeps the current photo and is shown in a toast. */
export function usePhotoCrop(): PhotoCrop {
  const { services, overlay } = useAppStores();
  const [state, setState] = useState<PhotoCropState>({ step: "picking", isPermissionDenied: false });
  const editCrop = ({ photo, region }: CropSelection): void => setState({ step: "cropping", photo, region });
  const showFailure = (): void => overlay.getState().showToast("Can't open this photo – try another");

  async function pickPhoto(): Promise<void> {
    overlay.getState().hideToast();
    const result = await services.photos.pickPhoto();
    if (result.status === "picked") editCrop({ photo: result.photo, region: getInitialRegion(result.photo) });
    if (result.status !== "permissionDenied") return;
    if (state.step === "picking") setState({ step: "picking", isPermissionDenied: true });
    else overlay.getState().showToast("No access to your photos");
  }

  function finishCrop({ photo, region }: CropSelection): void {
    setState({ step: "encoding", photo, region });
    services.photos.cropToJpeg(photo, region, PHOTO_SIZE_PIXELS).then(
      (photoJpeg) => setState({ step: "cropped", photo, region, photoJpeg }),
      () => {
        editCrop({ photo, region });
        showFailure();
      },
    );
  }

  return { state, pickPhoto: () => void pickPhoto().catch(showFailure), editCrop, finishCrop };
}
