import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { DARK_THEME } from "../../Components/theme";
import { getFaceRadius } from "../../Components/WatchPicture";
import { createRectanglePath, type Point } from "../../Model/PhotoWatch/artwork";
import { panRegion, zoomRegion } from "../../Model/PhotoWatch/cropRegion";
import type { CropRegion, Photo } from "../../Services/PhotoService";

export interface PhotoCropperProps {
  photo: Photo;
  region: CropRegion;
  isSquare: boolean;
  /** Called when a gesture ends. */
  onRegionChange(region: CropRegion): void;
}

interface StageProps extends PhotoCropperProps {
  width: number;
  height: number;
}

const FRAME_MARGIN = 24;
/** Android decodes a photo at its layout size, so it is laid out enlarged to stay sharp when zoomed. */
const LAYOUT_ZOOM = 2;

/** A screen reader's replacement for dragging. Distances are in frame widths. */
const MOVE_ACTIONS: { name: string; label: string; distance: Point }[] = [
  { name: "left", label: "Move photo left", distance: { x: -0.1, y: 0 } },
  { name: "right", label: "Move photo right", distance: { x: 0.1, y: 0 } },
  { name: "up", label: "Move photo up", distance: { x: 0, y: -0.1 } },
  { name: "down", label: "Move photo down", distance: { x: 0, y: 0.1 } },
];

function CropStage({ photo, region, isSquare, onRegionChange, width, height }: StageProps): ReactElement {
  const frameSize = Math.min(width, height) - 2 * FRAME_MARGIN;
  const [frameLeft, frameTop] = [(width - frameSize) / 2, (height - frameSize) / 2];
  const liveRegion = useSharedValue(region);
  useEffect(() => liveRegion.set(region), [liveRegion, region]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveRegion.set(panRegion(photo, liveRegion.get(), { x: changeX / frameSize, y: changeY / frameSize }));
    })
    .onEnd(() => scheduleOnRN(onRegionChange, liveRegion.get()));
  const pinch = Gesture.Pinch()
    .withTestId("crop-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: (focalX - frameLeft) / frameSize, y: (focalY - frameTop) / frameSize };
      liveRegion.set(zoomRegion(photo, liveRegion.get(), scaleChange, focus));
    })
    .onEnd(() => scheduleOnRN(onRegionChange, liveRegion.get()));

  // The photo is laid out centred, then transformed so that the region's centre is the stage's.
  const layoutScale = (LAYOUT_ZOOM * frameSize) / Math.min(photo.width, photo.height);
  const photoSize = { width: photo.width * layoutScale, height: photo.height * layoutScale };
  const photoTransform = useAnimatedStyle(() => {
    const { x, y, size } = liveRegion.get();
    const scale = frameSize / size;
    return {
      transform: [
        { translateX: ((photo.width - size) / 2 - x) * scale },
        { translateY: ((photo.height - size) / 2 - y) * scale },
        { scale: scale / layoutScale },
      ],
    };
  });

  const framePath = createRectanglePath(frameSize, frameSize, getFaceRadius(frameSize, isSquare));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View testID="crop-stage" collapsable={false} style={[StyleSheet.absoluteFill, styles.stage]}>
        <Animated.Image source={{ uri: photo.uri }} resizeMethod="resize" style={[photoSize, photoTransform]} />
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <G transform={`translate(${width / 2} ${height / 2})`}>
            <Path
              d={createRectanglePath(width, height) + framePath}
              fillRule="evenodd"
              fill={DARK_THEME.colors.backdrop}
            />
            <Path d={framePath} fill="none" stroke={DARK_THEME.palette.text} strokeWidth={2} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent with the photo behind a frame of the watch's shape. It is dark in every theme. */
export function PhotoCropper(props: PhotoCropperProps): ReactElement {
  const { photo, region, onRegionChange } = props;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label="Photo to crop"
      accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
        if (action) onRegionChange(panRegion(photo, region, action.distance));
      }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.container}
    >
      {layout && <CropStage {...props} width={layout.width} height={layout.height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 120, overflow: "hidden", backgroundColor: DARK_THEME.palette.page },
  stage: { alignItems: "center", justifyContent: "center" },
});
