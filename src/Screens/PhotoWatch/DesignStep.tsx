import { Skia } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { AccessBanner } from "../../Components/AccessNotice";
import { AppButton } from "../../Components/AppButton";
import { Card } from "../../Components/Card";
import { FormTextField } from "../../Components/FormTextField";
import { PageScrollView } from "../../Components/Page";
import { PageFooter } from "../../Components/PageFooter";
import { WatchPreview } from "../../Components/Preview/WatchPreview";
import type { WatchFiles } from "../../Model/Format/archive";
import { FACE_SIZE } from "../../Model/Format/layers";
import { createPhotoWatch, type PhotoWatchDesign, type TitleForm } from "../../Model/PhotoWatch/photoWatch";
import { createPhotoWatchPlanner } from "../../Model/PhotoWatch/planPhotoWatch";
import { SHOWCASE_STATE } from "../../Model/Preview/WatchState";
import { encodeArtwork } from "../../Rendering/encodeArtwork";
import { renderFaceStill } from "../../Rendering/renderStills";
import { useAppStores, useHasHostAccess } from "../../State/storeHooks";
import { SettingsRow } from "../../Components/SettingsRow";
import { HandColorPicker, HandStylePicker } from "./HandPickers";

interface DesignStepProps {
  photoJpeg: Uint8Array;
  design: PhotoWatchDesign;
  titleForm: UseFormReturn<TitleForm>;
  onDesignChange(change: Partial<PhotoWatchDesign>): void;
  onCreated(): void;
}

/** The preview takes the height that the header, the controls and the footer leave. */
const CONTROLS_HEIGHT = 530;
const MIN_PREVIEW_SIZE = 180;

function drawPhotoWatch(title: string, photoJpeg: Uint8Array, design: PhotoWatchDesign): WatchFiles {
  return createPhotoWatch(title, photoJpeg, design, (artwork) => encodeArtwork(Skia, artwork));
}

export function DesignStep({ photoJpeg, design, titleForm, onDesignChange, onCreated }: DesignStepProps): ReactElement {
  const { services, operation } = useAppStores();
  const hasHostAccess = useHasHostAccess();
  const { width, height } = useWindowDimensions();
  const previewFiles = useMemo(() => drawPhotoWatch("", photoJpeg, design), [photoJpeg, design]);

  const createWatch = titleForm.handleSubmit(({ title }) => {
    Keyboard.dismiss();
    operation.getState().start({
      planner: createPhotoWatchPlanner(title, async () => {
        const files = drawPhotoWatch(title, photoJpeg, design);
        const defaultFont = await services.readWidgetFont();
        const preview = renderFaceStill(Skia, files, {
          state: SHOWCASE_STATE,
          size: FACE_SIZE,
          format: "jpeg",
          defaultFont,
        });
        return { ...files, parts: { ...files.parts, preview } };
      }),
      ids: [],
      confirmation: null,
      onFinished: ({ updated }) => updated > 0 && onCreated(),
    });
  });

  return (
    <>
      <PageScrollView>
        <AccessBanner />
        <View style={styles.preview}>
          <WatchPreview
            files={previewFiles}
            size={Math.min(width * 0.84, Math.max(height - CONTROLS_HEIGHT, MIN_PREVIEW_SIZE))}
            startTime={SHOWCASE_STATE.time}
          />
        </View>
        <FormTextField control={titleForm.control} name="title" label="Title" returnKeyType="done" />
        <HandStylePicker value={design.handStyle} onChange={(handStyle) => onDesignChange({ handStyle })} />
        <Card>
          <HandColorPicker value={design.handColor} onChange={(handColor) => onDesignChange({ handColor })} />
          <SettingsRow
            icon="clock-outline"
            title="Hour marks"
            description="Twelve marks around the edge"
            isChecked={design.hasHourMarks}
            onPress={() => onDesignChange({ hasHourMarks: !design.hasHourMarks })}
          />
        </Card>
      </PageScrollView>
      <PageFooter>
        <AppButton label="Create" isDisabled={!hasHostAccess} onPress={createWatch} />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", paddingVertical: 4 },
});
