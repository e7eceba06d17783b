import dayjs from "dayjs";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { DIALOG_RADIUS, useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { WatchPicture } from "../../Components/WatchPicture";
import { WatchTitle } from "../../Components/WatchTitle";
import { formatDay } from "../../Model/formatText";
import type { Post } from "../../Services/PostsApi";
import { DownloadButton } from "./DownloadButton";
import type { PostDownloads } from "./usePostDownloads";

const HERO_PICTURE_SIZE = 200;
/** Rings that spread from the hero's picture. */
const HERO_RINGS = [
  { size: 228, opacity: 0.3 },
  { size: 300, opacity: 0.16 },
  { size: 384, opacity: 0.1 },
  { size: 480, opacity: 0.06 },
];

interface PostProps {
  post: Post;
  downloads: PostDownloads;
}

function formatPostDay({ dayOf }: Post): string {
  return formatDay(dayjs(dayOf).valueOf());
}

/** The latest watch of the day. */
export function PostHero({ post, downloads }: PostProps): ReactElement {
  const { palette } = useAppTheme();
  const textColor = { color: palette.onPrimaryContainer };
  return (
    <View style={[styles.hero, { backgroundColor: palette.primaryContainer }]}>
      <View style={styles.eyebrow}>
        <AppIcon name="star-four-points" size={16} color={palette.onPrimaryContainer} />
        <Text variant="titleSmall" role="heading" style={textColor}>
          Watch of the day · {formatPostDay(post)}
        </Text>
      </View>
      <View style={styles.stage}>
        {HERO_RINGS.map(({ size, opacity }) => (
          <View
            key={size}
            style={[
              styles.ring,
              { width: size, height: size, borderRadius: size / 2, opacity, borderColor: palette.primary },
            ]}
          />
        ))}
        <WatchPicture uri={post.previewUrl} size={HERO_PICTURE_SIZE} />
      </View>
      <Text variant="headlineSmall" numberOfLines={2} style={styles.heroTitle}>
        {post.title}
      </Text>
      <View style={styles.heroAction}>
        <DownloadButton post={post} downloads={downloads} mode="contained" />
      </View>
    </View>
  );
}

interface PostCardProps extends PostProps {
  pictureSize: number;
  showsDay?: boolean;
  containerStyle: StyleProp<ViewStyle>;
}

export function PostCard({ post, downloads, pictureSize, showsDay, containerStyle }: PostCardProps): ReactElement {
  return (
    <Card containerStyle={containerStyle} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.picture}>
          <WatchPicture uri={post.previewUrl} size={pictureSize} />
        </View>
        <WatchTitle title={post.title} isProtected={false} />
        {showsDay && <SecondaryText>{formatPostDay(post)}</SecondaryText>}
      </View>
      <DownloadButton post={post} downloads={downloads} mode="contained-tonal" />
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 12, padding: 20, borderRadius: DIALOG_RADIUS, overflow: "hidden" },
  eyebrow: { flexDirection: "row", alignItems: "center", gap: 8 },
  stage: { alignItems: "center", justifyContent: "center", marginVertical: 12, pointerEvents: "none" },
  ring: { position: "absolute", borderWidth: 1 },
  heroTitle: { textAlign: "center" },
  heroAction: { width: HERO_PICTURE_SIZE },
  card: { gap: 8, padding: 8, paddingTop: 12 },
  summary: { alignItems: "center" },
  picture: { marginBottom: 8 },
});
