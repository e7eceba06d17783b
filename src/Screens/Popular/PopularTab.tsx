import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PremiumGate, type Benefit } from "../../Components/PremiumGate";
import { LoadingMessage, StateMessage } from "../../Components/StateMessage";
import { useRefreshControl } from "../../Components/useRefreshControl";
import { useServices } from "../../State/storeHooks";
import { PostList } from "./PostList";

/** Coming back to the tab within this time keeps the same random picks. */
const STALE_TIME_MS = 5 * 60_000;

const BENEFITS: Benefit[] = [
  { icon: "star-four-points-outline", text: "A new watch of the day, and the ones you missed" },
  { icon: "shuffle-variant", text: "Random picks from popular faces" },
  { icon: "download-outline", text: "One tap saves a face to Downloaded" },
];

function PopularPosts(): ReactElement {
  const { postsApi } = useServices();
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ["posts"],
    async queryFn() {
      const [dailyPosts, randomPosts] = await Promise.all([postsApi.getWatchOfTheDay(), postsApi.getRandom()]);
      return { dailyPosts, randomPosts };
    },
    staleTime: STALE_TIME_MS,
  });
  const refreshControl = useRefreshControl(refetch);
  if (!error && !data) return <LoadingMessage text="Loading posts…" />;
  if (!error && data.dailyPosts.length + data.randomPosts.length > 0) {
    return <PostList {...data} refreshControl={refreshControl} />;
  }
  const reloadAction = { isLoading: isFetching, onPress: () => void refetch() };
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.fillScroll}>
      {error ? (
        <StateMessage
          icon="cloud-off-outline"
          title="Can't load posts – retry"
          description="Check your connection. Everything else in the app works offline."
          action={{ label: "Retry", ...reloadAction }}
        />
      ) : (
        <StateMessage
          icon="star-four-points-outline"
          title="No posts right now"
          description="New faces show up here as they are posted."
          action={{ label: "Refresh", ...reloadAction }}
        />
      )}
    </ScrollView>
  );
}

export function PopularTab(): ReactElement {
  return (
    <PremiumGate feature="popularPosts" icon="star-four-points-outline" benefits={BENEFITS}>
      <PopularPosts />
    </PremiumGate>
  );
}

const styles = StyleSheet.create({
  fillScroll: { flexGrow: 1 },
});
