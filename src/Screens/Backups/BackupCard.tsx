import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import { AppButton, type ButtonAction } from "../../Components/AppButton";
import { AppIcon } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { MIN_TOUCH_SIZE, useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { WatchPicture } from "../../Components/WatchPicture";
import { getBackupPath, type Backup } from "../../Model/Backup/backupDirectory";
import { describeError } from "../../Model/errors";
import { formatDayAndTime, formatSize, formatWatchCount } from "../../Model/formatText";
import type { ExternalWatchDetails } from "../../Model/Install/ExternalWatchFile";
import { useAppStores, useServices } from "../../State/storeHooks";
import { DeleteBackupDialog } from "./DeleteBackupDialog";

const PICTURE_SIZE = 48;

interface BackupCardProps {
  backup: Backup;
  /** Of the sample files, once they are read. */
  detailsById: ReadonlyMap<string, ExternalWatchDetails> | undefined;
}

function SamplePictures({ backup, detailsById }: BackupCardProps): ReactElement {
  const { cache } = useServices();
  const otherCount = backup.watchCount - backup.sampleFiles.length;
  return (
    <View aria-hidden style={styles.pictures}>
      {backup.sampleFiles.map(({ id }) => {
        const { thumbnailPath, isSquare } = detailsById?.get(id) ?? {};
        const uri = thumbnailPath ? cache.getUri(thumbnailPath) : null;
        return <WatchPicture key={id} uri={uri} size={PICTURE_SIZE} isSquare={isSquare} />;
      })}
      {otherCount > 0 && (
        <SecondaryText variant="labelLarge" maxFontSizeMultiplier={1}>
          +{otherCount}
        </SecondaryText>
      )}
    </View>
  );
}

function DamageNote({ cause }: { cause: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.damage}>
      <AppIcon name="file-alert-outline" size={20} color={colors.error} />
      <Text variant="bodyMedium" style={[styles.fill, { color: colors.error }]}>
        {cause}
      </Text>
    </View>
  );
}

/** A button that hands the file to another app. A large file takes a while, and a failure is shown. */
function useSendAction(label: string, send: () => Promise<unknown>): ButtonAction {
  const { overlay } = useAppStores();
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onError: (error) => overlay.getState().showToast(describeError(error)),
  });
  return { label, isLoading: isPending, onPress: () => !isPending && mutate() };
}

export function BackupCard({ backup, detailsById }: BackupCardProps): ReactElement {
  const { services, overlay } = useAppStores();
  const navigation = useNavigation();
  const { documents, fileExchange } = services;
  const { fileName, damageCause } = backup;
  const getUri = (): string => documents.getUri(getBackupPath(fileName));
  const shareAction = useSendAction("Share", () => fileExchange.shareFiles([getUri()]));
  const saveAction = useSendAction("Save a copy", async () => {
    if (await fileExchange.saveCopy(getUri(), fileName)) overlay.getState().showToast("Copy saved");
  });
  const date = formatDayAndTime(backup.createdAt, services.uses24HourClock());
  const size = formatSize(backup.sizeBytes);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={styles.fill}>
          <Text variant="titleMedium">{date}</Text>
          <SecondaryText>{`${damageCause ? fileName : formatWatchCount(backup.watchCount)} · ${size}`}</SecondaryText>
        </View>
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={`Delete backup of ${date}`}
          onPress={() => overlay.getState().showDialog(<DeleteBackupDialog backup={backup} />)}
          style={styles.deleteButton}
        />
      </View>
      {damageCause ? <DamageNote cause={damageCause} /> : <SamplePictures backup={backup} detailsById={detailsById} />}
      <View style={styles.actions}>
        {[shareAction, saveAction].map((action) => (
          <AppButton
            key={action.label}
            mode="text"
            isCompact
            accessibilityLabel={`${action.label}, ${date}`}
            {...action}
          />
        ))}
        {!damageCause && (
          <AppButton
            mode="contained-tonal"
            label="Browse"
            accessibilityLabel={`Browse, ${date}`}
            onPress={() => navigation.navigate("BackupBrowser", { fileName })}
            style={styles.browseButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { gap: 12, padding: 12 },
  heading: { flexDirection: "row", alignItems: "center" },
  deleteButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
    marginRight: -8,
  },
  pictures: { flexDirection: "row", alignItems: "center", gap: 4 },
  damage: { flexDirection: "row", alignItems: "center", gap: 8 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginLeft: -8 },
  browseButton: { marginLeft: "auto" },
});
