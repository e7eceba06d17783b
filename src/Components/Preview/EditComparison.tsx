import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import { getDisplayName } from "../../Model/Collection/WatchFace";
import { useFace } from "../../State/collectionHooks";
import type { ConfirmBodyProps } from "../../State/OperationRequest";
import { ItemStrip } from "../Operation/ItemList";
import { MIN_TOUCH_SIZE } from "../theme";
import { BeforeAndAfter } from "./BeforeAndAfter";

/** The content width of a dialog on a 360 dp screen, used until it has been measured. */
const INITIAL_WIDTH = 276;

/** The body of the Confirm dialog for edits: before and after, one watch at a time. */
export function EditComparison({ plan }: ConfirmBodyProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const items = plan.items.filter((item) => item.edit?.requests.some((request) => request.name !== "editTags"));
  const item = items[pageIndex];
  const face = useFace(item?.id ?? "");
  if (!face || !item?.edit) return <ItemStrip items={plan.items} />;

  const hasPages = items.length > 1;
  const renderPageButton = (icon: string, label: string, step: number): ReactElement => (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => setPageIndex((pageIndex + step + items.length) % items.length)}
      style={styles.pageButton}
    />
  );
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <BeforeAndAfter key={item.id} face={face} edit={item.edit} width={width} />
      <View style={styles.pager}>
        {hasPages && renderPageButton("chevron-left", "Previous watch", -1)}
        <Text variant="bodyLarge" numberOfLines={1} ellipsizeMode="middle" aria-live="polite" style={styles.title}>
          {hasPages ? `${getDisplayName(face)} · ${pageIndex + 1} of ${items.length}` : getDisplayName(face)}
        </Text>
        {hasPages && renderPageButton("chevron-right", "Next watch", 1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", minHeight: 32 },
  pageButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
  title: { flex: 1, textAlign: "center", fontSize: 15 },
});
