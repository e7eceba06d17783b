import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { ItemLabel } from "../../Model/Operations/OperationPlan";
import { useFace } from "../../State/collectionHooks";
import { useServices } from "../../State/storeHooks";
import { useAppTheme } from "../theme";
import { SecondaryText, SectionTitle } from "../Typography";
import { usePagedItems } from "../usePagedItems";
import { WatchPicture, WatchThumbnail } from "../WatchPicture";

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 50;
const STRIP_SLOT_COUNT = 5;
const STRIP_PICTURE_SIZE = 48;

function ItemPicture({ item, size }: { item: ItemLabel; size: number }): ReactElement {
  const { cache } = useServices();
  const face = useFace(item.id);
  if (face && !item.thumbnailPath) return <WatchThumbnail face={face} size={size} />;
  return <WatchPicture uri={item.thumbnailPath ? cache.getUri(item.thumbnailPath) : null} size={size} />;
}

/** A row of the first few items' pictures, with the number of the rest. */
export function ItemStrip({ items }: { items: ItemLabel[] }): ReactElement {
  const { palette } = useAppTheme();
  const shownItems = items.length > STRIP_SLOT_COUNT ? items.slice(0, STRIP_SLOT_COUNT - 1) : items;
  return (
    <View style={styles.strip}>
      {shownItems.map((item) => (
        <ItemPicture key={item.id} item={item} size={STRIP_PICTURE_SIZE} />
      ))}
      {items.length > shownItems.length && (
        <View style={[styles.remainder, { backgroundColor: palette.primaryContainer }]}>
          <Text variant="labelLarge" maxFontSizeMultiplier={1} style={{ color: palette.onPrimaryContainer }}>
            +{items.length - shownItems.length}
          </Text>
        </View>
      )}
    </View>
  );
}

interface ItemListProps<Item extends ItemLabel> {
  heading: string;
  items: Item[];
  getDetail(item: Item): string | undefined;
}

/** Items with one line of explanation each. A long list unfolds in pages. */
export function ItemList<Item extends ItemLabel>({
  heading,
  items,
  getDetail,
}: ItemListProps<Item>): ReactElement | null {
  const { shownItems, moreButton } = usePagedItems(items, FIRST_PAGE_SIZE, PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionTitle>{heading}</SectionTitle>
      {shownItems.map((item) => (
        <View key={item.id} accessible style={styles.row}>
          <ItemPicture item={item} size={36} />
          <View style={styles.texts}>
            <Text variant="bodyLarge" numberOfLines={1} style={styles.title}>
              {item.title}
            </Text>
            <SecondaryText variant="bodySmall" style={styles.detail}>
              {getDetail(item)}
            </SecondaryText>
          </View>
        </View>
      ))}
      {moreButton}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 8 },
  remainder: {
    width: STRIP_PICTURE_SIZE,
    height: STRIP_PICTURE_SIZE,
    borderRadius: STRIP_PICTURE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  list: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20 },
  detail: { fontSize: 13 },
});
