import { ResponseSizeError } from "../../Services/HttpPostsApi";
import type { Post, PostsApi } from "../../Services/PostsApi";
import { UserError } from "../errors";
import { readArchive } from "../Format/archive";
import { formatSize } from "../formatText";
import { addWatchFile } from "../Install/addWatchFile";
import type { Workspace } from "../Workspace";

function describeDownloadError(error: unknown): string {
  return error instanceof ResponseSizeError
    ? `The file is larger than ${formatSize(error.maxByteCount)}`
    : "Check your connection and try again";
}

/** Saves the post's file into Downloaded once every entry has passed its checksum. Resolves to its path. */
export async function downloadPost(
  workspace: Workspace,
  postsApi: PostsApi,
  post: Post,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const content = await postsApi.download(post, onProgress).catch((cause: unknown) => {
    throw new UserError(describeDownloadError(cause), { cause });
  });
  await readArchive(content);
  // Two downloads that finish together must not choose the same file name.
  return workspace.mutex.run(() => addWatchFile(workspace, "downloaded", post.title, content));
}
