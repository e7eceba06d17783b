import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppButton } from "../../Components/AppButton";
import { MIN_TOUCH_SIZE, useAppTheme } from "../../Components/theme";
import type { Post } from "../../Services/PostsApi";
import type { PostDownloads } from "./usePostDownloads";

/** Takes the button's shape, and fills from the left. */
function DownloadProgress({ title, fraction }: { title: string; fraction: number }): ReactElement {
  const { palette } = useAppTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Downloading ${title}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.primary }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.primary }]} />
      <Text variant="labelLarge" style={{ color: palette.onPrimaryContainer }}>
        {percent > 0 ? `${percent}%` : "Downloading…"}
      </Text>
    </View>
  );
}

interface DownloadButtonProps {
  post: Post;
  downloads: PostDownloads;
  mode: "contained" | "contained-tonal";
}

export function DownloadButton({ post, downloads, mode }: DownloadButtonProps): ReactElement {
  const state = downloads.getState(post);
  if (state.name === "downloading") return <DownloadProgress title={post.title} fraction={state.fraction} />;
  if (state.name === "saved") {
    return (
      <AppButton
        mode="outlined"
        isCompact
        icon="check"
        label="View"
        accessibilityLabel={`View ${post.title} in Downloaded`}
        onPress={downloads.showDownloaded}
      />
    );
  }
  const hasFailed = state.name === "failed";
  return (
    <AppButton
      mode={mode}
      isCompact
      icon={hasFailed ? "refresh" : "download"}
      label={hasFailed ? "Try again" : "Download"}
      accessibilityLabel={`Download ${post.title}`}
      onPress={() => downloads.startDownload(post)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    overflow: "hidden",
  },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, opacity: 0.3 },
});
