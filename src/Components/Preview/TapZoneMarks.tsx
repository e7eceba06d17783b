import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { FACE_SIZE } from "../../Model/Format/layers";
import type { TapZone } from "../../Model/Preview/findAddedTapZones";
import { LIGHT_THEME } from "../theme";

/** The marks lie on the face, whose colours do not follow the app's theme. */
const { primary: FILL_COLOR, onPrimary: LINE_COLOR } = LIGHT_THEME.palette;
/** Wider than a small zone, so that its label is never cut. */
const LABEL_WIDTH = 48;

/** Outlines invisible tap zones on a face that is `size` dp wide. */
export function TapZoneMarks({ zones, size }: { zones: TapZone[]; size: number }): ReactElement {
  const scale = size / FACE_SIZE;
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {zones.map(({ label, bounds }) => {
        const position = { left: size / 2 + bounds.x * scale, top: size / 2 + bounds.y * scale };
        return (
          <View
            key={label}
            style={[styles.zone, position, { width: bounds.width * scale, height: bounds.height * scale }]}
          >
            <View style={[StyleSheet.absoluteFill, styles.fill]} />
            <Text variant="labelSmall" allowFontScaling={false} aria-label={`${label} tap area`} style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { position: "absolute", alignItems: "center", justifyContent: "center" },
  fill: {
    backgroundColor: FILL_COLOR,
    borderColor: LINE_COLOR,
    borderStyle: "dashed",
    borderWidth: 1,
    borderRadius: 5,
    opacity: 0.75,
  },
  label: { width: LABEL_WIDTH, textAlign: "center", fontSize: 10, color: LINE_COLOR },
});
