import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { WatchFace } from "../Model/Collection/WatchFace";
import { useThumbnail } from "../State/useThumbnail";
import { AppIcon, type IconName } from "./AppIcon";
import { useAppTheme } from "./theme";

interface WatchPictureProps {
  uri: string | null;
  size: number;
  isSquare?: boolean;
  placeholderIcon?: IconName;
}

export function getFaceRadius(size: number, isSquare: boolean | undefined): number {
  return isSquare ? size * 0.18 : size / 2;
}

/** A still picture of a face, cut to its outline. */
export function WatchPicture({ uri, size, isSquare, placeholderIcon = "watch" }: WatchPictureProps): ReactElement {
  const { palette } = useAppTheme();
  const outline = { width: size, height: size, borderRadius: getFaceRadius(size, isSquare) };
  return (
    <View style={[styles.frame, outline, { backgroundColor: palette.placeholder }]}>
      {uri ? (
        <Image source={{ uri }} fadeDuration={0} style={outline} />
      ) : (
        <AppIcon name={placeholderIcon} size={size * 0.42} />
      )}
      <View style={[styles.rim, outline, { borderColor: palette.divider }]} />
    </View>
  );
}

export function WatchThumbnail({ face, size }: { face: WatchFace; size: number }): ReactElement {
  const uri = useThumbnail(face);
  const placeholderIcon = face.unreadableCause !== null && !face.protected ? "file-alert-outline" : "watch";
  return <WatchPicture uri={uri} size={size} isSquare={face.isSquare} placeholderIcon={placeholderIcon} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  rim: { position: "absolute", borderWidth: 1 },
});
