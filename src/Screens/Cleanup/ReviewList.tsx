import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { CARD_RADIUS, useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { useThumbnailCleanup } from "./ImageThumbnail";
import { useRowHeight } from "./ReviewRow";

/** The dialog's title, figure, message and buttons take about this much, at font scale 1. */
const RESERVED_HEIGHT = 470;
const MIN_VISIBLE_ROW_COUNT = 2;

interface ReviewListProps<Row> {
  /** The key figure, such as "200 KB". */
  figure: string;
  caption: string;
  rows: Row[];
  getKey(row: Row): string;
  renderRow(row: Row): ReactElement;
}

/** The body of a cleanup dialog. Only the rows in view are mounted, so that thousands scroll as well as ten. */
export function ReviewList<Row>({ figure, caption, rows, getKey, renderRow }: ReviewListProps<Row>): ReactElement {
  const { palette } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = useRowHeight();
  useThumbnailCleanup();
  // A half row at the bottom shows that the list goes on.
  const fittingRowCount = Math.floor((height - RESERVED_HEIGHT * fontScale) / rowHeight - 0.5);
  const visibleRowCount = Math.min(rows.length, Math.max(MIN_VISIBLE_ROW_COUNT, fittingRowCount) + 0.5);
  return (
    <View style={styles.review}>
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="headlineMedium" style={{ color: palette.primary }}>
          {figure}
        </Text>
        <SecondaryText style={styles.caption}>{caption}</SecondaryText>
      </View>
      <View style={[styles.list, { height: visibleRowCount * rowHeight, backgroundColor: palette.page }]}>
        <FlashList nestedScrollEnabled data={rows} keyExtractor={getKey} renderItem={({ item }) => renderRow(item)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: 8 },
  summary: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  caption: { flex: 1 },
  list: { marginHorizontal: -8, borderRadius: CARD_RADIUS, overflow: "hidden" },
});
