import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { describeError } from "../../Model/errors";
import { downloadPost } from "../../Model/Posts/downloadPost";
import type { Post } from "../../Services/PostsApi";
import { invalidateStoredData } from "../../State/queryClient";
import { useAppStores, useWorkspace } from "../../State/storeHooks";

export type DownloadState = { name: "idle" | "saved" | "failed" } | { name: "downloading"; fraction: number };

export interface PostDownloads {
  getState(post: Post): DownloadState;
  startDownload(post: Post): void;
  showDownloaded(): void;
}

/** The download of every post. The list holds it, because its cards are recycled and a post can show twice. */
export function usePostDownloads(): PostDownloads {
  const { services, overlay, queryClient } = useAppStores();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [statesById, setStatesById] = useState<ReadonlyMap<string, DownloadState>>(new Map());
  const showDownloaded = (): void => navigation.navigate("Home", { tab: "downloaded" }, { pop: true });

  function startDownload(post: Post): void {
    const { showToast } = overlay.getState();
    const setState = (state: DownloadState): void => setStatesById((states) => new Map(states).set(post.id, state));
    setState({ name: "downloading", fraction: 0 });
    downloadPost(workspace, services.postsApi, post, (fraction) => setState({ name: "downloading", fraction })).then(
      () => {
        setState({ name: "saved" });
        showToast(`“${post.title}” is in Downloaded`, [{ label: "View", onPress: showDownloaded }]);
        void invalidateStoredData(queryClient);
      },
      (error: unknown) => {
        setState({ name: "failed" });
        showToast(`Can't download “${post.title}”. ${describeError(error)}`);
      },
    );
  }

  return { getState: (post) => statesById.get(post.id) ?? { name: "idle" }, startDownload, showDownloaded };
}
