import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Card } from "../../Components/Card";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import type { Resource } from "../../Model/Collection/ResourceCatalog";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { formatDay, formatSize } from "../../Model/formatText";

const UNKNOWN_VALUE = "–";

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View accessible aria-label={`${label}: ${value === UNKNOWN_VALUE ? "unknown" : value}`} style={styles.figure}>
      <Text variant="titleLarge" maxFontSizeMultiplier={1.1} style={{ color: palette.primary }}>
        {value}
      </Text>
      <SecondaryText>{label}</SecondaryText>
    </View>
  );
}

interface KeyFiguresProps {
  face: WatchFace;
  /** The images, fonts and sounds that the face uses, once they are known. */
  resources: Resource[] | undefined;
  imageCount: number;
}

export function KeyFigures({ face, resources, imageCount }: KeyFiguresProps): ReactElement {
  const sizeBytes = resources?.reduce((total, resource) => total + resource.sizeBytes, face.sizeBytes);
  const hidesImages = imageCount === 0 && (face.protected || face.unreadableCause !== null);
  return (
    <Card style={styles.row}>
      <Figure label="Size" value={sizeBytes === undefined ? UNKNOWN_VALUE : formatSize(sizeBytes)} />
      <Figure label={imageCount === 1 ? "Image" : "Images"} value={hidesImages ? UNKNOWN_VALUE : String(imageCount)} />
      <Figure label="Modified" value={formatDay(face.modifiedAt)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8, padding: 10 },
  figure: { flexGrow: 1, alignItems: "center" },
});
