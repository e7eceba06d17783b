import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import { AppButton } from "../../Components/AppButton";
import { AppIcon } from "../../Components/AppIcon";
import { PageFooter } from "../../Components/PageFooter";
import { MIN_TOUCH_SIZE, PAGE_PADDING } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { FRAME_CENTER, getZoom, MAX_ZOOM, zoomRegion } from "../../Model/PhotoWatch/cropRegion";
import { OptionTile } from "../../Components/OptionTile";
import { PhotoCropper, type PhotoCropperProps } from "./PhotoCropper";

interface CropStepProps extends PhotoCropperProps {
  isEncoding: boolean;
  onShapeChange(isSquare: boolean): void;
  onNext(): void;
}

const ZOOM_STEP = 1.25;

function ZoomControl({ photo, region, onRegionChange }: PhotoCropperProps): ReactElement {
  const percentage = Math.round(getZoom(photo, region) * 100);
  const zoomBy = (factor: number): void => onRegionChange(zoomRegion(photo, region, factor, FRAME_CENTER));
  return (
    <View style={styles.zoom}>
      <IconButton
        icon="magnify-minus-outline"
        accessibilityLabel="Zoom out"
        disabled={percentage <= 100}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
        style={styles.zoomButton}
      />
      <Text variant="titleMedium" aria-live="polite" aria-label={`Zoom ${percentage}%`} style={styles.percentage}>
        {percentage}%
      </Text>
      <IconButton
        icon="magnify-plus-outline"
        accessibilityLabel="Zoom in"
        disabled={percentage >= MAX_ZOOM * 100}
        onPress={() => zoomBy(ZOOM_STEP)}
        style={styles.zoomButton}
      />
    </View>
  );
}

export function CropStep({ isEncoding, onShapeChange, onNext, ...cropperProps }: CropStepProps): ReactElement {
  const { isSquare } = cropperProps;
  return (
    <>
      <PhotoCropper {...cropperProps} />
      <View style={styles.controls}>
        <SecondaryText style={styles.hint}>Drag to move, pinch to zoom</SecondaryText>
        <View style={styles.row}>
          <View role="radiogroup" aria-label="Shape" style={styles.shapes}>
            <OptionTile label="Circle" isSelected={!isSquare} onSelect={() => onShapeChange(false)}>
              <AppIcon name="circle-outline" />
            </OptionTile>
            <OptionTile label="Square" isSelected={isSquare} onSelect={() => onShapeChange(true)}>
              <AppIcon name="square-rounded-outline" />
            </OptionTile>
          </View>
          <ZoomControl {...cropperProps} />
        </View>
      </View>
      <PageFooter>
        <AppButton label="Next" isLoading={isEncoding} isDisabled={isEncoding} onPress={onNext} />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, padding: PAGE_PADDING },
  hint: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  shapes: { flex: 1, flexDirection: "row", gap: 8 },
  zoom: { flexDirection: "row", alignItems: "center" },
  zoomButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
  percentage: { minWidth: 56, textAlign: "center" },
});
