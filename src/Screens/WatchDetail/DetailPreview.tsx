import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SegmentedButtons } from "react-native-paper";
import { Notice } from "../../Components/Notice";
import { WatchPreview } from "../../Components/Preview/WatchPreview";
import { SecondaryText } from "../../Components/Typography";
import { WatchThumbnail } from "../../Components/WatchPicture";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { describeError } from "../../Model/errors";
import { useHasHostAccess } from "../../State/storeHooks";
import { usePreviewFiles } from "../../State/usePreviewFiles";

const MAX_PREVIEW_SIZE = 340;
const PREVIEW_WIDTH_FRACTION = 0.72;

/** The ticking face with its Bright/Dim switch. Its thumbnail stands in while the files cannot be read. */
export function DetailPreview({ face }: { face: WatchFace }): ReactElement {
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const hasHostAccess = useHasHostAccess();
  const { data: files, error, refetch } = usePreviewFiles(face);
  const [mode, setMode] = useState<"bright" | "dim">("bright");
  const [caveat, setCaveat] = useState<string | null>(null);

  const size = Math.min(Math.round(width * PREVIEW_WIDTH_FRACTION), MAX_PREVIEW_SIZE);
  const thumbnail = <WatchThumbnail face={face} size={size} />;
  const hasModes = face.protected ? face.parts.includes("dimPreview") : face.unreadableCause === null;
  const buttonProps = { disabled: !files, labelStyle: styles.modeLabel };
  return (
    <>
      <View style={styles.container}>
        {files ? (
          <WatchPreview
            files={files}
            size={size}
            isDim={mode === "dim"}
            isPaused={!isFocused}
            accessibilityLabel={`Preview in ${mode} mode`}
            placeholder={thumbnail}
            onCaveatChange={setCaveat}
          />
        ) : (
          thumbnail
        )}
        {hasModes && (
          <SegmentedButtons
            value={mode}
            onValueChange={setMode}
            buttons={[
              { value: "bright", label: "Bright", icon: "white-balance-sunny", ...buttonProps },
              { value: "dim", label: "Dim", icon: "weather-night", ...buttonProps },
            ]}
            style={styles.modeSwitch}
          />
        )}
        {files && caveat && (
          <SecondaryText variant="bodySmall" style={styles.caveat}>
            {caveat}
          </SecondaryText>
        )}
      </View>
      {error && hasHostAccess && (
        <Notice
          icon="alert-circle-outline"
          text={`Can't draw this watch: ${describeError(error)}`}
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 16, paddingTop: 12, paddingBottom: 4 },
  modeSwitch: { width: 240 },
  // Paper's segments are 38 dp high, and only the label can make their touch target grow to 48.
  modeLabel: { paddingVertical: 5 },
  caveat: { textAlign: "center", fontSize: 13 },
});
