import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View, type RefreshControlProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_PADDING } from "../../Components/theme";
import { SectionTitle } from "../../Components/Typography";
import { CELL_PADDING, LIST_PADDING, useGridLayout } from "../../Components/useGridLayout";
import type { Post } from "../../Services/PostsApi";
import { PostCard, PostHero } from "./PostCards";
import { usePostDownloads, type PostDownloads } from "./usePostDownloads";

const MIN_CELL_WIDTH = 160;
const DAY_CARD_WIDTH = 152;

function DailyPosts({ posts, downloads }: { posts: Post[]; downloads: PostDownloads }): ReactElement | null {
  const [latestPost, ...earlierPosts] = posts;
  if (!latestPost) return null;
  return (
    <>
      <View style={styles.hero}>
        <PostHero post={latestPost} downloads={downloads} />
      </View>
      {earlierPosts.length > 0 && (
        <>
          <SectionTitle style={styles.sectionTitle}>Earlier days</SectionTitle>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.stripContent}
          >
            {earlierPosts.map((post) => (
              <PostCard
                key={post.id}
                post={post}
                downloads={downloads}
                pictureSize={96}
                showsDay
                containerStyle={styles.dayCard}
              />
            ))}
          </ScrollView>
        </>
      )}
    </>
  );
}

interface PostListProps {
  /** Newest first. */
  dailyPosts: Post[];
  randomPosts: Post[];
  refreshControl: ReactElement<RefreshControlProps>;
}

export function PostList({ dailyPosts, randomPosts, refreshControl }: PostListProps): ReactElement {
  const { columnCount, cellWidth } = useGridLayout(MIN_CELL_WIDTH);
  const insets = useSafeAreaInsets();
  const downloads = usePostDownloads();
  return (
    <FlashList
      data={randomPosts}
      extraData={downloads}
      numColumns={columnCount}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => (
        <PostCard
          post={item}
          downloads={downloads}
          pictureSize={Math.round(cellWidth * 0.68)}
          containerStyle={styles.cell}
        />
      )}
      ListHeaderComponent={
        <>
          <DailyPosts posts={dailyPosts} downloads={downloads} />
          {randomPosts.length > 0 && <SectionTitle style={styles.sectionTitle}>Random picks</SectionTitle>}
        </>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: LIST_PADDING, paddingBottom: insets.bottom + 24 }}
    />
  );
}

const styles = StyleSheet.create({
  hero: { margin: CELL_PADDING },
  sectionTitle: { marginTop: 16, marginBottom: CELL_PADDING, marginHorizontal: 8 },
  // The strip scrolls out to the edges of the screen.
  strip: { marginHorizontal: -LIST_PADDING },
  stripContent: { gap: 2 * CELL_PADDING, paddingHorizontal: PAGE_PADDING, paddingVertical: CELL_PADDING },
  dayCard: { minWidth: DAY_CARD_WIDTH, maxWidth: DAY_CARD_WIDTH * 1.15 },
  cell: { flexGrow: 1, margin: CELL_PADDING },
});
