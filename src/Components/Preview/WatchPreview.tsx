import { SkiaPictureView } from "@shopify/react-native-skia";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../theme";
import { getFaceRadius, WatchPicture } from "../WatchPicture";
import { describeFrame } from "./describeFrame";
import { useFaceFrame, type FrameOptions } from "./useFaceFrame";

interface WatchPreviewProps extends FrameOptions {
  accessibilityLabel?: string;
  /** Shown until the first frame is ready. */
  placeholder?: ReactNode;
  /** Receives the sentence to show while the picture is not exact, and null while it is. */
  onCaveatChange?(caveat: string | null): void;
}

/** A face drawn from its files, ticking. Keep `files` stable between renders: a new object decodes them again. */
export function WatchPreview(props: WatchPreviewProps): ReactElement {
  const { size, accessibilityLabel = "Watch preview", placeholder, onCaveatChange } = props;
  const { palette } = useAppTheme();
  const frame = useFaceFrame(props);
  const caveat = frame && describeFrame(frame);
  useEffect(() => onCaveatChange?.(caveat), [caveat, onCaveatChange]);

  const dimensions = { width: size, height: size };
  const rim = { borderRadius: getFaceRadius(size, frame?.isSquare), borderColor: palette.divider };
  return (
    <View accessible role="img" aria-label={accessibilityLabel} pointerEvents="none" style={dimensions}>
      {frame?.picture && frame.source !== "none" ? (
        <>
          <SkiaPictureView picture={frame.picture} style={dimensions} />
          <View style={[StyleSheet.absoluteFill, styles.rim, rim]} />
        </>
      ) : (
        (!frame && placeholder) || <WatchPicture uri={null} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { borderWidth: 1 },
});
