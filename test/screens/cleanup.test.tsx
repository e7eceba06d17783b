import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StorageError } from "../../src/Services/StorageError";
import type { FaceSpec } from "../support/faces";
import { createImageFace, listFileNames, TRUNCATED_DEFINITION } from "../support/imageFaces";
import { confirmOperation, findDialog, pressButton, renderApp, startTool } from "../support/renderApp";

const FACE_WITH_ORPHANS: FaceSpec = {
  resources: { "images/large.png": new Uint8Array(200 * 1024), "images/small.png": new Uint8Array(50 * 1024) },
};
const TRIPLETS = ["Diver", "Second", "Third"].map((title, index) =>
  createImageFace({ [`.img${index}.png`]: "dial" }, { title }),
);

async function startCleanup(label: string, faces: FaceSpec[]) {
  const standIns = await renderApp({ faces, isPremium: true });
  await screen.findByPlaceholderText(/^Search/);
  await startTool(label);
  return standIns;
}

async function leaveOut(name: RegExp): Promise<void> {
  const dialog = await findDialog(/\?$/);
  fireEvent.press(await dialog.findByRole("checkbox", { name }));
  await dialog.findByRole("checkbox", { name, checked: false });
}

describe("Unused images", () => {
  test("totals the images that are still ticked", async () => {
    await startCleanup("Unused images", [FACE_WITH_ORPHANS]);
    await screen.findByText("250 KB");
    await leaveOut(/^small\.png/);
    expect(await screen.findByText("200 KB")).toBeOnTheScreen();
  });

  test("keeps an image that the user left out", async () => {
    const { host } = await startCleanup("Unused images", [FACE_WITH_ORPHANS]);
    await leaveOut(/^small\.png/);
    await confirmOperation("Delete 1");
    await screen.findByText("1 deleted");
    expect(await listFileNames(host, "images")).toEqual(["small.png"]);
  });

  test("does not offer a left-out image again on Retry", async () => {
    const { sharedStorage } = await startCleanup("Unused images", [FACE_WITH_ORPHANS]);
    await leaveOut(/^small\.png/);
    jest.spyOn(sharedStorage, "delete").mockRejectedValueOnce(new StorageError("unreachable", "", "injected"));
    await confirmOperation("Delete 1");
    await pressButton("Retry");
    expect(await screen.findByRole("heading", { name: "Delete 1 unused image?" })).toBeOnTheScreen();
  });

  test("names the unreadable watch that blocks it", async () => {
    await startCleanup("Unused images", [FACE_WITH_ORPHANS, { definition: TRUNCATED_DEFINITION }]);
    expect(await screen.findByText(/“Broken” \(u2\.xml\) can't be read/)).toBeOnTheScreen();
  });

  test("mounts only the rows in view of 1,000 images", async () => {
    const resources = Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [`images/${index}.png`, "x"]));
    await startCleanup("Unused images", [{ resources }]);
    const dialog = await findDialog("Delete 1000 unused images?");
    expect((await dialog.findAllByRole("checkbox")).length).toBeLessThan(30);
  });

  test("deletes its thumbnails from the cache when the review closes", async () => {
    const { cache } = await startCleanup("Unused images", [FACE_WITH_ORPHANS]);
    await waitFor(async () => expect(await listFileNames(cache, "review-images")).toHaveLength(2));
    await pressButton("Cancel");
    await waitFor(async () => expect(await listFileNames(cache, "review-images")).toEqual([]));
  });
});

describe("Duplicates", () => {
  test("marks the kept copy", async () => {
    await startCleanup("Duplicates", TRIPLETS);
    expect(await screen.findByLabelText(/^Diver, .*, kept$/)).toBeOnTheScreen();
  });

  test("keeps a copy that the user left out", async () => {
    const { host } = await startCleanup("Duplicates", TRIPLETS);
    await leaveOut(/^Third/);
    await confirmOperation("Delete 1");
    await screen.findByText("1 deleted");
    expect(await listFileNames(host, "watches")).toEqual(["u1.xml", "u3.xml"]);
  });
});

describe("Merge images", () => {
  test("works without premium", async () => {
    const { host } = await renderApp({ faces: TRIPLETS });
    await screen.findByText("Diver");
    await startTool("Merge images");
    await confirmOperation("Update 2");
    await screen.findByText("2 updated");
    expect(await listFileNames(host, "images")).toEqual([".img0.png"]);
  });

  test("does not count the copy of a left-out watch", async () => {
    await startCleanup("Merge images", TRIPLETS);
    await screen.findByText("in 2 extra copies");
    await leaveOut(/^Third/);
    expect(await screen.findByText("in 1 extra copy")).toBeOnTheScreen();
  });
});

test.each([
  ["Unused images", "0 unused images"],
  ["Duplicates", "0 duplicates"],
  ["Merge images", "Nothing to merge"],
])("%s says so when it finds nothing", async (label, expectedTitle) => {
  await startCleanup(label, [{}]);
  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test.each(["Unused images", "Duplicates"])("%s opens Purchase without premium", async (label) => {
  await renderApp({ faces: TRIPLETS });
  await screen.findByText("Diver");
  await startTool(label);
  expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
});
