import http from "node:http";
import type { AddressInfo } from "node:net";
import dayjs from "dayjs";
import { createHttpPostsApi, ResponseSizeError } from "./HttpPostsApi";
import type { Post, PostsApi } from "./PostsApi";

const LIMITS = { idleTimeoutMs: 10_000, maxFeedBytes: 20_000, maxDownloadBytes: 20_000 };

let respond: (response: http.ServerResponse) => void;
let requests: http.IncomingMessage[];
let origin: string;
const server = http.createServer((request, response) => {
  requests.push(request);
  // Each test ends by closing all connections, so the client must not reuse one.
  respond(response.setHeader("Connection", "close"));
});

beforeAll(async () => {
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
beforeEach(() => (requests = []));
afterEach(() => server.closeAllConnections());
afterAll(() => new Promise((resolve) => server.close(resolve)));

function createApi(limits: Partial<typeof LIMITS> = {}): PostsApi {
  return createHttpPostsApi(`${origin}/feed.json`, { ...LIMITS, ...limits });
}

function createPost(id: string, daysAgo: number | null = null): Post {
  const dayOf = daysAgo === null ? null : dayjs().subtract(daysAgo, "day").format("YYYY-MM-DD");
  return { id, title: `Post ${id}`, previewUrl: `${origin}/${id}.jpg`, fileUrl: `${origin}/${id}.watch`, dayOf };
}

function serveFeed(posts: unknown[], version = 1): void {
  respond = (response) => response.setHeader("Set-Cookie", "visitor=1").end(JSON.stringify({ version, posts }));
}

describe("the feed", () => {
  test("gives the posts", async () => {
    serveFeed([createPost("p1")]);
    expect(await createApi().getRandom()).toEqual([createPost("p1")]);
  });

  test("gives a different sample each time", async () => {
    serveFeed(Array.from({ length: 60 }, (_, index) => createPost(`p${index}`)));
    const api = createApi();
    expect(await api.getRandom()).not.toEqual(await api.getRandom());
  });

  test("lists the watches of the day newest first, without scheduled ones", async () => {
    serveFeed([createPost("older", 2), createPost("undated"), createPost("tomorrow", -1), createPost("today", 0)]);
    expect((await createApi().getWatchOfTheDay()).map((post) => post.id)).toEqual(["today", "older"]);
  });

  test("is requested once for calls that overlap", async () => {
    serveFeed([]);
    const api = createApi();
    await Promise.all([api.getRandom(), api.getWatchOfTheDay()]);
    expect(requests).toHaveLength(1);
  });

  test("is requested again after a failure", async () => {
    const api = createApi();
    respond = (response) => response.writeHead(503).end();
    await expect(api.getRandom()).rejects.toThrow("503");
    serveFeed([]);
    expect(await api.getRandom()).toEqual([]);
  });

  test("is requested without a query, a cookie or any identifying header", async () => {
    serveFeed([]);
    const api = createApi();
    await api.getRandom();
    await api.getRandom();
    const { url, headers } = requests[1]!;
    expect({ url, headerNames: Object.keys(headers).sort() }).toEqual({
      url: "/feed.json",
      headerNames: ["accept", "accept-encoding", "connection", "host", "user-agent"],
    });
  });

  test.each<[string, () => void]>([
    ["a captive portal's page", () => (respond = (response) => response.end("<html>Sign in</html>"))],
    ["another version", () => serveFeed([], 2)],
    ["a post without a title", () => serveFeed([{ ...createPost("p1"), title: undefined }])],
    ["an impossible date", () => serveFeed([{ ...createPost("p1"), dayOf: "2025-02-30" }])],
    ["an address that is not on the web", () => serveFeed([{ ...createPost("p1"), fileUrl: "file:///p1.watch" }])],
    ["two posts with one id", () => serveFeed([createPost("p1"), createPost("p1")])],
  ])("is refused when it is %s", async (_, serve) => {
    serve();
    await expect(createApi().getRandom()).rejects.toMatchObject({ name: "ZodError" });
  });

  test("is refused when it is too large", async () => {
    serveFeed([{ ...createPost("p1"), padding: "x".repeat(LIMITS.maxFeedBytes) }]);
    await expect(createApi().getRandom()).rejects.toThrow(ResponseSizeError);
  });

  test("times out when the server does not answer", async () => {
    respond = () => undefined;
    await expect(createApi({ idleTimeoutMs: 50 }).getRandom()).rejects.toThrow("idleTimeoutMs");
  });
});

describe("a download", () => {
  const content = Uint8Array.from({ length: 10_000 }, (_, index) => index % 256);

  test("gives the exact bytes", async () => {
    respond = (response) => response.end(content);
    expect(await createApi().download(createPost("p1"), jest.fn())).toEqual(content);
  });

  test("reports progress before the end", async () => {
    let finishResponse: () => void;
    respond = (response) => {
      response.writeHead(200, { "Content-Length": content.length }).write(content.subarray(0, 5000));
      finishResponse = () => response.end(content.subarray(5000));
    };
    const onProgress = jest.fn().mockImplementationOnce(() => finishResponse());
    await createApi().download(createPost("p1"), onProgress);
    expect(onProgress).toHaveBeenNthCalledWith(1, 0.5);
  });

  test("stops at once when the declared size is too large", async () => {
    respond = (response) => response.writeHead(200, { "Content-Length": 1e9 }).write(content);
    await expect(createApi().download(createPost("p1"), jest.fn())).rejects.toThrow(ResponseSizeError);
  });

  test("stops when a body without a declared size grows too large", async () => {
    respond = (response) => response.write(new Uint8Array(LIMITS.maxDownloadBytes + 1));
    await expect(createApi().download(createPost("p1"), jest.fn())).rejects.toThrow(ResponseSizeError);
  });

  test("times out when the body stalls", async () => {
    respond = (response) => response.write(content);
    await expect(createApi({ idleTimeoutMs: 200 }).download(createPost("p1"), jest.fn())).rejects.toThrow(
      "idleTimeoutMs",
    );
  });

  test("fails when the connection closes early", async () => {
    respond = (response) =>
      response.writeHead(200, { "Content-Length": 15_000 }).write(content, () => response.destroy());
    await expect(createApi().download(createPost("p1"), jest.fn())).rejects.toThrow();
  });
});
