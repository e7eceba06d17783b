import type { LocalStorage } from "../../src/Services/FileStorage";
import type { Post, PostsApi } from "../../src/Services/PostsApi";

/** A feed of the sample posts in `postFiles`. */
export class FakePostsApi implements PostsApi {
  isOffline = false;

  constructor(private readonly postFiles: LocalStorage) {}

  async getRandom(): Promise<Post[]> {
    return [];
  }

  async getWatchOfTheDay(): Promise<Post[]> {
    return [];
  }

  download(post: Post): Promise<Uint8Array> {
    return this.postFiles.read(post.fileUrl);
  }
}
