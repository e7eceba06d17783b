/** The posts feed: one static JSON document, so that any web host can serve it. */
import axios, { type AxiosRequestConfig } from "axios";
import dayjs from "dayjs";
import { z } from "zod";
import type { Post, PostsApi } from "./PostsApi";

export interface RequestLimits {
  /** A request fails once no byte has arrived for this long. A slow download that makes progress goes on. */
  idleTimeoutMs: number;
  maxFeedBytes: number;
  maxDownloadBytes: number;
}

const DEFAULT_LIMITS: RequestLimits = {
  idleTimeoutMs: 10_000,
  maxFeedBytes: 1024 * 1024,
  maxDownloadBytes: 50 * 1024 * 1024,
};
const RANDOM_POST_COUNT = 24;
const DAY_COUNT = 14;

export class ResponseSizeError extends Error {
  constructor(
    url: string,
    readonly maxByteCount: number,
  ) {
    super(`The response from ${url} exceeds maxByteCount ${maxByteCount}`);
    this.name = "ResponseSizeError";
  }
}

/** React Native also loads file: and content: addresses, so a feed may name only https, or its own scheme. */
function createFeedSchema(feedUrl: string): z.ZodType<{ posts: Post[] }> {
  const urlSchema = z.string().regex(feedUrl.startsWith("http:") ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/);
  const postSchema = z.object({
    id: z.string().min(1),
    title: z.string().trim().min(1).max(200),
    previewUrl: urlSchema,
    fileUrl: urlSchema,
    dayOf: z.iso.date().nullable().default(null),
  });
  const hasUniqueIds = (posts: Post[]): boolean => new Set(posts.map((post) => post.id)).size === posts.length;
  return z.object({ version: z.literal(1), posts: z.array(postSchema).refine(hasUniqueIds, "Post ids must differ") });
}

interface GetRequest extends Pick<AxiosRequestConfig, "responseType"> {
  url: string;
  idleTimeoutMs: number;
  maxByteCount: number;
  onProgress?(fraction: number): void;
}

/** On Android, axios ignores `maxContentLength` and its `timeout` covers the whole call, so both limits are kept here. */
async function getWithinLimits<Body>(request: GetRequest): Promise<Body> {
  const { url, responseType, idleTimeoutMs, maxByteCount, onProgress } = request;
  const abortController = new AbortController();
  let limitError: Error | undefined;
  const abort = (error: Error): void => {
    limitError = error;
    abortController.abort();
  };
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => abort(new Error(`No data from ${url} for idleTimeoutMs ${idleTimeoutMs}`)), idleTimeoutMs);
  let idleTimer = startIdleTimer();
  try {
    const response = await axios.get<Body>(url, {
      responseType,
      signal: abortController.signal,
      // React Native stores and sends cookies by default, which would identify the phone.
      withCredentials: false,
      onDownloadProgress({ loaded, total = 0, progress }) {
        clearTimeout(idleTimer);
        if (Math.max(loaded, total) > maxByteCount) return abort(new ResponseSizeError(url, maxByteCount));
        idleTimer = startIdleTimer();
        if (progress !== undefined) onProgress?.(progress);
      },
    });
    if (limitError) throw limitError;
    return response.data;
  } catch (error) {
    throw limitError ?? error;
  } finally {
    clearTimeout(idleTimer);
  }
}

function shufflePosts(posts: Post[]): Post[] {
  return posts
    .map((post) => ({ post, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ post }) => post);
}

/** A feed may schedule a watch of the day in advance. It stays hidden until that day, by the phone's calendar. */
function isPublished({ dayOf }: Post): boolean {
  return dayOf === null || dayOf <= dayjs().format("YYYY-MM-DD");
}

export function createHttpPostsApi(feedUrl: string, limits: RequestLimits = DEFAULT_LIMITS): PostsApi {
  const { idleTimeoutMs, maxFeedBytes, maxDownloadBytes } = limits;
  const feedSchema = createFeedSchema(feedUrl);
  let pendingFeed: Promise<Post[]> | null = null;

  /** Calls that overlap share one request. */
  function readFeed(): Promise<Post[]> {
    pendingFeed ??= getWithinLimits({ url: feedUrl, idleTimeoutMs, maxByteCount: maxFeedBytes })
      .then((body) => feedSchema.parse(body).posts.filter(isPublished))
      .finally(() => (pendingFeed = null));
    return pendingFeed;
  }

  return {
    getRandom: async () => shufflePosts(await readFeed()).slice(0, RANDOM_POST_COUNT),
    getWatchOfTheDay: async () =>
      (await readFeed())
        .filter((post) => post.dayOf !== null)
        .sort((left, right) => dayjs(right.dayOf).diff(left.dayOf))
        .slice(0, DAY_COUNT),
    async download({ fileUrl }, onProgress) {
      const request = { url: fileUrl, idleTimeoutMs, maxByteCount: maxDownloadBytes, onProgress };
      return new Uint8Array(await getWithinLimits<ArrayBuffer>({ ...request, responseType: "arraybuffer" }));
    },
  };
}
