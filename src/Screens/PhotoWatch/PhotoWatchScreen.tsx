import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { AppDialog } from "../../Components/AppDialog";
import type { HeaderAction } from "../../Components/AppHeader";
import { Page } from "../../Components/Page";
import { PremiumGate } from "../../Components/PremiumGate";
import { SecondaryText } from "../../Components/Typography";
import { DEFAULT_DESIGN, titleFormSchema, type PhotoWatchDesign } from "../../Model/PhotoWatch/photoWatch";
import type { ScreenProps } from "../routes";
import { CropStep } from "./CropStep";
import { DesignStep } from "./DesignStep";
import { PickStep } from "./PickStep";
import { usePhotoCrop } from "./usePhotoCrop";

/** Pick, crop, design. This screen holds the choices, so that they survive a step back. */
export function PhotoWatchScreen({ navigation }: ScreenProps<"PhotoWatch">): ReactElement {
  const { state, pickPhoto, editCrop, finishCrop } = usePhotoCrop();
  const [design, setDesign] = useState(DEFAULT_DESIGN);
  const titleForm = useForm({ resolver: zodResolver(titleFormSchema), defaultValues: { title: "" } });
  const [isCreated, setIsCreated] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const changeDesign = (change: Partial<PhotoWatchDesign>): void => setDesign({ ...design, ...change });
  const keepEditing = (): void => setBlockedAction(null);

  usePreventRemove(state.step !== "picking" && !isCreated, ({ data: { action } }) => {
    if (state.step === "cropped" && action.type === "GO_BACK") editCrop(state);
    else setBlockedAction(action);
  });
  // In an effect, so that the guard above is lifted first.
  useEffect(() => {
    if (isCreated) navigation.popTo("Home", { tab: "installed" });
  }, [isCreated, navigation]);

  const replacePhotoAction: HeaderAction = {
    icon: "image-sync-outline",
    label: "Choose another photo",
    onPress: pickPhoto,
  };
  return (
    <Page title="Photo watch" actions={state.step === "cropping" ? [replacePhotoAction] : []}>
      <PremiumGate feature="photoWatch" icon="image-plus-outline">
        {state.step === "picking" ? (
          <PickStep isPermissionDenied={state.isPermissionDenied} onPick={pickPhoto} />
        ) : state.step === "cropped" ? (
          <DesignStep
            photoJpeg={state.photoJpeg}
            design={design}
            titleForm={titleForm}
            onDesignChange={changeDesign}
            onCreated={() => setIsCreated(true)}
          />
        ) : (
          <CropStep
            photo={state.photo}
            region={state.region}
            isSquare={design.isSquare}
            isEncoding={state.step === "encoding"}
            onRegionChange={(region) => editCrop({ photo: state.photo, region })}
            onShapeChange={(isSquare) => changeDesign({ isSquare })}
            onNext={() => finishCrop(state)}
          />
        )}
      </PremiumGate>
      {blockedAction && (
        <AppDialog
          title="Discard this watch?"
          actions={[{ label: "Keep editing", onPress: keepEditing }]}
          primaryAction={{ label: "Discard", isDestructive: true, onPress: () => navigation.dispatch(blockedAction) }}
          onDismiss={keepEditing}
        >
          <SecondaryText>It hasn&apos;t been created yet. The photo stays in your gallery.</SecondaryText>
        </AppDialog>
      )}
    </Page>
  );
}
