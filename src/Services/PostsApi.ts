export interface Post {
  id: string;
  title: string;
  previewUrl: string;
  fileUrl: string;
  /** The date (YYYY-MM-DD) on which the post was the watch of the day. */
  dayOf: string | null;
}

export interface PostsApi {
  getRandom(): Promise<Post[]>;
  getWatchOfTheDay(): Promise<Post[]>;
  /** `onProgress` receives a fraction from 0 to 1. */
  download(post: Post, onProgress: (fraction: number) => void): Promise<Uint8Array>;
}
