import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { OrderBadge } from "../../Components/Selection/OrderBadge";
import { useSelectable } from "../../Components/Selection/useSelectable";
import { TagPills } from "../../Components/TagPills";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { CELL_PADDING } from "../../Components/useGridLayout";
import { WatchThumbnail } from "../../Components/WatchPicture";
import { WatchTitle } from "../../Components/WatchTitle";
import { getListedWidgets, WIDGET_PRESENTATIONS } from "../../Components/widgetPresentation";
import { getDisplayName, type WatchFace } from "../../Model/Collection/WatchFace";
import { formatDay, formatDayAndTime } from "../../Model/formatText";
import { useAppStores, useServices } from "../../State/storeHooks";
import { OverwrittenNotice } from "../Tools/OverwrittenNotice";

interface WatchCardProps {
  face: WatchFace;
  /** Whether the host app overwrote an edit of this face. */
  isOverwritten: boolean;
}

function useWatchCard(face: WatchFace): ReturnType<typeof useSelectable> {
  const navigation = useNavigation();
  const { selection } = useAppStores();
  return useSelectable(selection, face.id, () => navigation.navigate("WatchDetail", { watchId: face.id }));
}

function StatusLine({ face }: { face: WatchFace }): ReactElement {
  const { colors } = useAppTheme();
  const { uses24HourClock } = useServices();
  if (face.unreadableCause !== null && !face.protected) {
    return (
      <Text variant="bodyMedium" style={{ color: colors.error }}>
        {face.unreadableCause}
      </Text>
    );
  }
  const day = formatDay(face.modifiedAt);
  return (
    <View style={styles.statusLine}>
      <SecondaryText numberOfLines={1} style={styles.date}>
        {day === "Today" ? formatDayAndTime(face.modifiedAt, uses24HourClock()) : day}
      </SecondaryText>
      {getListedWidgets(face).map((kind) => (
        <AppIcon key={kind} size={17} name={WIDGET_PRESENTATIONS[kind].icon} label={WIDGET_PRESENTATIONS[kind].label} />
      ))}
    </View>
  );
}

export function WatchRow({ face, isOverwritten }: WatchCardProps): ReactElement {
  const { order, cardProps } = useWatchCard(face);
  return (
    <>
      <Card {...cardProps} containerStyle={styles.cell} style={styles.row}>
        <View>
          <WatchThumbnail face={face} size={68} />
          {order !== undefined && <OrderBadge order={order} style={styles.rowBadge} />}
        </View>
        <View style={styles.rowTexts}>
          <WatchTitle title={getDisplayName(face)} isProtected={face.protected} />
          <TagPills tags={face.tags} maxLineLength={30} />
          <StatusLine face={face} />
        </View>
      </Card>
      {isOverwritten && (
        <View style={styles.notice}>
          <OverwrittenNotice watchId={face.id} />
        </View>
      )}
    </>
  );
}

export function WatchTile({
  face,
  isOverwritten,
  pictureSize,
}: WatchCardProps & { pictureSize: number }): ReactElement {
  const { palette } = useAppTheme();
  const { order, cardProps } = useWatchCard(face);
  return (
    <Card {...cardProps} containerStyle={[styles.cell, styles.tileCell]} style={styles.tile}>
      <WatchThumbnail face={face} size={pictureSize} />
      <WatchTitle title={getDisplayName(face)} isProtected={face.protected} />
      <TagPills tags={face.tags} maxLineLength={18} />
      {isOverwritten && (
        <Text variant="bodySmall" style={{ color: palette.notice }}>
          Edit overwritten
        </Text>
      )}
      {order !== undefined && <OrderBadge order={order} style={styles.tileBadge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { margin: CELL_PADDING },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 12,
    paddingVertical: 8,
    minHeight: 84,
  },
  rowTexts: { flex: 1, gap: 2 },
  rowBadge: { right: -6, bottom: -4 },
  statusLine: { flexDirection: "row", alignItems: "center", gap: 4 },
  date: { flex: 1, fontSize: 13 },
  notice: { marginHorizontal: CELL_PADDING, marginBottom: CELL_PADDING },
  tileCell: { flexGrow: 1 },
  tile: { alignItems: "center", gap: 4, padding: 12 },
  tileBadge: { top: 6, right: 6 },
});
