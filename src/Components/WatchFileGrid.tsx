import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatSize } from "../Model/formatText";
import { getFileDisplayName } from "../Model/Install/planFileOperations";
import type { SelectionStore } from "../State/selectionStore";
import type { GridFile } from "../State/useDescribedFiles";
import { useArchiveThumbnail } from "../State/useThumbnail";
import { AppIcon } from "./AppIcon";
import { Card } from "./Card";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import { OrderBadge } from "./Selection/OrderBadge";
import { useSelectable, useVisibleItems } from "./Selection/useSelectable";
import { useAppTheme } from "./theme";
import { SecondaryText } from "./Typography";
import { CELL_PADDING, LIST_PADDING, useGridLayout } from "./useGridLayout";
import { useRefreshControl } from "./useRefreshControl";
import { WatchPicture } from "./WatchPicture";
import { WatchTitle } from "./WatchTitle";

const MIN_CELL_WIDTH = 160;

function FileStatus({ file }: { file: GridFile }): ReactElement {
  const { palette, colors } = useAppTheme();
  if (file.details?.invalidCause) {
    return (
      <Text variant="bodySmall" numberOfLines={3} style={[styles.cause, { color: colors.error }]}>
        {file.details.invalidCause}
      </Text>
    );
  }
  if (!file.isInstalled) return <SecondaryText>{formatSize(file.sizeBytes)}</SecondaryText>;
  return (
    <View style={styles.installedMark}>
      <AppIcon name="check" size={16} color={palette.primary} />
      <Text variant="bodyMedium" style={{ color: palette.primary }}>
        Installed
      </Text>
    </View>
  );
}

function FileCard(props: { file: GridFile; selection: SelectionStore; pictureSize: number }): ReactElement {
  const { file, selection, pictureSize } = props;
  const uri = useArchiveThumbnail(file);
  const { order, cardProps } = useSelectable(selection, file.id);
  const { details } = file;
  return (
    <Card {...cardProps} containerStyle={styles.cell} style={styles.card}>
      <WatchPicture
        uri={uri}
        size={pictureSize}
        isSquare={details?.isSquare}
        placeholderIcon={details?.invalidCause ? "file-alert-outline" : "watch"}
      />
      <View style={styles.caption}>
        <WatchTitle title={getFileDisplayName(file)} isProtected={details?.protected ?? false} />
        <FileStatus file={file} />
      </View>
      {order !== undefined && <OrderBadge order={order} style={styles.badge} />}
    </Card>
  );
}

/** The grid of .watch files in SD Watches, Downloaded and a backup. A tap selects. */
export function WatchFileGrid({ files, selection }: { files: GridFile[]; selection: SelectionStore }): ReactElement {
  const { columnCount, cellWidth } = useGridLayout(MIN_CELL_WIDTH);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  useVisibleItems(selection, files);
  return (
    <FlashList
      data={files}
      numColumns={columnCount}
      keyExtractor={(file) => file.id}
      renderItem={({ item }) => (
        <FileCard file={item} selection={selection} pictureSize={Math.round(cellWidth * 0.68)} />
      )}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: LIST_PADDING, paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, margin: CELL_PADDING },
  card: { alignItems: "center", gap: 8, padding: 12 },
  caption: { alignItems: "center", maxWidth: "100%" },
  installedMark: { flexDirection: "row", alignItems: "center", gap: 2 },
  cause: { textAlign: "center" },
  badge: { top: 6, right: 6 },
});
