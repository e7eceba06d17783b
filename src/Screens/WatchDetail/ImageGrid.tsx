import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { CARD_RADIUS, useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { usePagedItems } from "../../Components/usePagedItems";
import type { Resource } from "../../Model/Collection/ResourceCatalog";
import { formatSize } from "../../Model/formatText";
import { useImageThumbnail } from "../../State/useThumbnail";

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 24;

function ImageTile({ image }: { image: Resource }): ReactElement {
  const { palette } = useAppTheme();
  const uri = useImageThumbnail(image);
  const size = formatSize(image.sizeBytes);
  return (
    <View accessible aria-label={`${image.name}, ${size}`} style={styles.cell}>
      {/* A mid grey shows both white and black hands. */}
      <View style={[styles.tile, { backgroundColor: uri ? palette.fieldOutline : palette.placeholder }]}>
        {uri ? (
          <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={styles.image} />
        ) : (
          <AppIcon name="image-outline" />
        )}
      </View>
      <SecondaryText variant="bodySmall" style={styles.size}>
        {size}
      </SecondaryText>
    </View>
  );
}

/** Unfolds in pages, because an animation can have hundreds of frames. */
export function ImageGrid({ images }: { images: Resource[] }): ReactElement {
  const { shownItems, moreButton } = usePagedItems(images, FIRST_PAGE_SIZE, PAGE_SIZE);
  return (
    <>
      <View style={styles.grid}>
        {shownItems.map((image) => (
          <ImageTile key={image.path} image={image} />
        ))}
      </View>
      {moreButton}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -4 },
  cell: { width: "25%", gap: 4, padding: 4 },
  tile: { aspectRatio: 1, alignItems: "center", justifyContent: "center", borderRadius: CARD_RADIUS },
  image: { width: "100%", height: "100%", borderRadius: CARD_RADIUS },
  size: { textAlign: "center" },
});
