import { act, screen } from "@testing-library/react-native";
import type { StandIns } from "../../dev/standIns/createStandIns";
import type { SamplePost } from "../../dev/standIns/FakePostsApi";
import { listFiles } from "../../src/Services/storageQueries";
import { createArchive, createArchiveEntries, createZip, toBytes } from "../support/faces";
import { openTab, pressButton, renderApp } from "../support/renderApp";

const POSTS: SamplePost[] = [
  { id: "p1", title: "Sunburst", daysAgo: 0 },
  { id: "p2", title: "Moonphase", daysAgo: 1 },
  { id: "p3", title: "Skeleton", daysAgo: null },
];

async function renderPopularTab({ isPremium = true, isOffline = false } = {}): Promise<StandIns> {
  const standIns = await renderApp({ isPremium });
  await standIns.postFiles.write("posts.json", toBytes(JSON.stringify(POSTS)));
  for (const { id, title } of POSTS) await standIns.postFiles.write(`${id}.watch`, await createArchive({ title }));
  standIns.postsApi.isOffline = isOffline;
  jest.spyOn(standIns.postsApi, "getRandom");
  await openTab("Popular");
  return standIns;
}

test("is locked without premium, and requests nothing", async () => {
  const { postsApi } = await renderPopularTab({ isPremium: false });
  expect(await screen.findByRole("button", { name: "Unlock Premium" })).toBeOnTheScreen();
  expect(postsApi.getRandom).not.toHaveBeenCalled();
});

test("shows today's watch, the earlier days and the random feed", async () => {
  await renderPopularTab();
  for (const text of ["Watch of the day · Today", "Sunburst", "Yesterday", "Moonphase", "Skeleton"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("loads the posts on Retry once the phone is online again", async () => {
  const { postsApi } = await renderPopularTab({ isOffline: true });
  await screen.findByText("Can't load posts – retry");
  postsApi.isOffline = false;
  await pressButton("Retry");
  expect(await screen.findByText("Sunburst")).toBeOnTheScreen();
});

test("says so when the feed is empty", async () => {
  await renderApp({ isPremium: true });
  await openTab("Popular");
  expect(await screen.findByText("No posts right now")).toBeOnTheScreen();
});

test("shows the progress of a download", async () => {
  const { postsApi } = await renderPopularTab();
  const download = jest.spyOn(postsApi, "download").mockReturnValue(new Promise(() => undefined));
  await pressButton("Download Skeleton");
  act(() => download.mock.calls[0]![1](0.4));
  expect(await screen.findByRole("progressbar", { name: "Downloading Skeleton" })).toHaveTextContent("40%");
});

test("saves a download into Downloaded and leads there", async () => {
  await renderPopularTab();
  await pressButton("Download Sunburst");
  await pressButton("View Sunburst in Downloaded");
  expect(await screen.findByRole("checkbox", { name: /Sunburst/ })).toBeOnTheScreen();
});

test("saves nothing when an image of the download fails its checksum", async () => {
  const { postFiles, documents } = await renderPopularTab();
  const content = await createZip(createArchiveEntries({ resources: { "images/dial.png": "pixels" } }), "STORE");
  content[Buffer.from(content).indexOf("pixels")] = 0;
  await postFiles.write("p1.watch", content);
  await pressButton("Download Sunburst");
  await screen.findByText(/^Can't download “Sunburst”. The file is damaged/);
  expect(await listFiles(documents, "Downloaded")).toEqual([]);
});

test("offers another try after a download fails", async () => {
  const { postsApi } = await renderPopularTab();
  await screen.findByText("Sunburst");
  postsApi.isOffline = true;
  await pressButton("Download Sunburst");
  await screen.findByText("Try again");
  postsApi.isOffline = false;
  await pressButton("Download Sunburst");
  expect(await screen.findByText("“Sunburst” is in Downloaded")).toBeOnTheScreen();
});
