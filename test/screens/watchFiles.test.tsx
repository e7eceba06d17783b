import { screen, waitFor } from "@testing-library/react-native";
import { createArchive, PROTECTED_ROOT, toBytes } from "../support/faces";
import { confirmOperation, findDialog, openTab, pressButton, pressText, renderApp } from "../support/renderApp";

async function openSdWatches(specs, faces = []) {
  const standIns = await renderApp({
    faces,
    async prepare({ documents }) {
      for (const [index, spec] of specs.entries()) {
        await documents.write(`SD watches/file-${index}.watch`, spec.content ?? (await createArchive(spec)));
      }
    },
  });
  await openTab("SD Watches");
  return standIns;
}

test("an empty directory says so", async () => {
  await openSdWatches([]);
  expect(await screen.findByText("No .watch files here")).toBeOnTheScreen();
});

test("the selected files install and show in My Watches", async () => {
  await openSdWatches([{ title: "Oxblood" }, { title: "Pilot" }]);
  await pressText("Oxblood");
  await pressText("Pilot");
  await pressButton("Install 2");
  await confirmOperation("Install 2");
  await screen.findByText("2 installed");
  await openTab("Installed");
  expect(await screen.findByPlaceholderText("Search 2 watches")).toBeOnTheScreen();
});

test("a file that is installed already is marked", async () => {
  await openSdWatches([{ title: "Oxblood" }, { title: "Pilot" }], [{ title: "Pilot" }]);
  const markCount = () => screen.getAllByText("Installed").length - 1; // One match is the tab.
  await waitFor(() => expect(markCount()).toBe(1));
});

test("a damaged file shows its cause in the grid", async () => {
  await openSdWatches([{ content: toBytes("<html>") }]);
  expect(await screen.findByText("Not a watch file: it is not a zip archive")).toBeOnTheScreen();
});

test("a protected file opens in the host app", async () => {
  const { hostAccess } = await openSdWatches([{ title: "Sector", root: PROTECTED_ROOT }]);
  await pressText("Sector");
  await pressButton("Install in host app");
  await confirmOperation("Open");
  await waitFor(() => expect(hostAccess.openedFileUris).toEqual([expect.stringContaining("file-0.watch")]));
});

test("a deleted file comes back with Undo", async () => {
  await openSdWatches([{ title: "Oxblood" }]);
  await pressText("Oxblood");
  await pressButton("Delete");
  await confirmOperation("Delete 1");
  await screen.findByText("No .watch files here");
  await pressButton("Undo");
  expect(await screen.findByText("Oxblood")).toBeOnTheScreen();
});

test("Add files names the cause for a refused file", async () => {
  const { fileExchange } = await openSdWatches([]);
  const files = [
    { name: "good.watch", content: await createArchive({ title: "Oxblood" }) },
    { name: "photo.jpg", content: toBytes("JFIF") },
  ];
  fileExchange.chooseFiles = async () => files;
  await pressButton("Add files");
  const dialog = await findDialog("1 added, 1 skipped (failed)");
  expect(dialog.getByText("Not a watch file: it is not a zip archive")).toBeOnTheScreen();
});

test("Downloaded shows the system's downloads", async () => {
  await renderApp({
    prepare: async ({ downloads }) => downloads.write("a.watch", await createArchive({ title: "Oxblood" })),
  });
  await openTab("Downloaded");
  expect(await screen.findByText("Oxblood")).toBeOnTheScreen();
});
