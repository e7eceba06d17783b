import dayjs from "dayjs";
import { decodeText } from "../../src/Model/Format/text";
import type { LocalStorage } from "../../src/Services/FileStorage";
import type { Post, PostsApi } from "../../src/Services/PostsApi";
import { readIfPresent } from "../../src/Services/storageQueries";

/** An element of posts.json. */
export interface SamplePost {
  id: string;
  title: string;
  /** 0 is today's watch of the day; null is in the random feed only. */
  daysAgo: number | null;
}

const PROGRESS_FRACTIONS = [0.2, 0.4, 0.6, 0.8, 1];

/** A fixed feed of the sample posts in `postFiles`: posts.json, with <id>.jpg and <id>.watch for each post. */
export class FakePostsApi implements PostsApi {
  /** Makes every call reject. */
  isOffline = false;
  /** The delay before a list, and before each progress step of a download. */
  latencyMs = 0;

  constructor(private readonly postFiles: LocalStorage) {}

  async getRandom(): Promise<Post[]> {
    return (await this.readPosts()).filter((post) => post.dayOf === null);
  }

  async getWatchOfTheDay(): Promise<Post[]> {
    return (await this.readPosts())
      .filter((post) => post.dayOf !== null)
      .sort((left, right) => dayjs(right.dayOf).diff(left.dayOf));
  }

  async download(post: Post, onProgress: (fraction: number) => void): Promise<Uint8Array> {
    for (const fraction of PROGRESS_FRACTIONS) {
      await this.simulateNetwork();
      onProgress(fraction);
    }
    return this.postFiles.read(post.fileUrl);
  }

  private async simulateNetwork(): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.isOffline) throw new Error("Network Error");
  }

  private async readPosts(): Promise<Post[]> {
    await this.simulateNetwork();
    const content = await readIfPresent(this.postFiles, "posts.json");
    const samples = content ? (JSON.parse(decodeText(content)) as SamplePost[]) : [];
    return samples.map(({ id, title, daysAgo }) => ({
      id,
      title,
      previewUrl: this.postFiles.getUri(`${id}.jpg`),
      fileUrl: `${id}.watch`,
      dayOf: daysAgo === null ? null : dayjs().subtract(daysAgo, "day").format("YYYY-MM-DD"),
    }));
  }
}
