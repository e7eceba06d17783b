import {
  createArchive,
  createArchiveEntries,
  createDefinitionSource,
  createImageLayer,
  createTextLayer,
  createZip,
  PROTECTED_ROOT,
} from "../../../test/support/faces";
import { createWorkspace, installArchives, readText, readTree } from "../../../test/support/workspace";
import { getPartPath } from "../Format/hostLayout";
import { encodeText } from "../Format/text";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { addWatchFile } from "./addWatchFile";
import { findInstalledFileIds } from "./ExternalWatchFile";
import { createFileInstallPlanner } from "./planFileOperations";
import { listDirectoryFiles } from "./watchDirectories";

function createImageFace(title, imageName, imageContent, overrides = {}) {
  return {
    title,
    layers: [createImageLayer(imageName)],
    resources: { [`images/${imageName}`]: imageContent },
    ...overrides,
  };
}

/** Installs `specs` beside `installedFaces`. */
async function installFaces(specs, installedFaces = []) {
  const { workspace, host } = await createWorkspace(installedFaces);
  const result = await installArchives(workspace, ...(await Promise.all(specs.map(createArchive))));
  const getFace = (title) => workspace.index.getFaces().find((face) => face.title === title);
  const readImages = (title) => Promise.all(getFace(title).imageRefs.map((name) => readText(host, `images/${name}`)));
  const listNames = async (directory) => (await host.list(directory)).map((entry) => entry.name);
  return { workspace, host, result, getFace, readImages, listNames };
}

test("writes the definition, script and preview under one id that the host cannot reach", async () => {
  const { host, getFace } = await installFaces([{ title: "A", script: "var_a = 1" }]);
  const { id } = getFace("A");
  expect(id).toMatch(/^u\d{10}\.xml$/);
  expect(Object.keys(await readTree(host)).sort()).toEqual(
    ["preview", "script", "definition"].map((part) => getPartPath(id, part)),
  );
});

test("puts the installed faces on top, in selection order", async () => {
  const { workspace } = await installFaces([{ title: "B" }, { title: "A" }, { title: "C" }], [{ title: "Old" }]);
  expect(workspace.index.getFaces().map((face) => face.title)).toEqual(["B", "A", "C", "Old"]);
});

test("copies a definition without counter names byte for byte", async () => {
  const definition = `\uFEFF<?xml version="1.0"?>\r\n${createDefinitionSource({ title: "Été" })}`;
  const { host, getFace } = await installFaces([{ definition, preview: null }]);
  expect(await readText(host, getFace("Été").path)).toBe(definition);
});

test("writes every resource before the definition", async () => {
  const { workspace, host } = await createWorkspace();
  const rename = jest.spyOn(host, "rename");
  await installArchives(workspace, await createArchive(createImageFace("A", "a.png", "a", { script: "" })));
  expect(rename.mock.calls.at(-1)[1]).toMatch(/^watches\//);
});

describe("resource names", () => {
  test("a counter name is replaced by a content name", async () => {
    const { getFace } = await installFaces([createImageFace("A", ".img1.png", "a")]);
    expect(getFace("A").imageRefs).toEqual([".wr-86f7e437faa5.png"]);
  });

  test("every frame of an animation is rewritten", async () => {
    const resources = { "images/.img1.jpg": "one", "images/.img2.jpg": "two" };
    const { readImages } = await installFaces([
      { title: "A", layers: [createImageLayer(".img1.jpg`.img2.jpg")], resources },
    ]);
    expect(await readImages("A")).toEqual(["one", "two"]);
  });

  test("a free stock name is kept", async () => {
    const { getFace } = await installFaces([createImageFace("A", "hand_hour_22.png", "a")]);
    expect(getFace("A").imageRefs).toEqual(["hand_hour_22.png"]);
  });

  test.each([
    ["the same name", "dial.png"],
    ["a name that differs in case", "Dial.PNG"],
  ])("an installed image with %s and other bytes is not overwritten", async (_, name) => {
    const { readImages, getFace } = await installFaces(
      [createImageFace("New", name, "new")],
      [createImageFace("Old", "dial.png", "old")],
    );
    expect([await readImages("Old"), await readImages("New")]).toEqual([["old"], ["new"]]);
    expect(getFace("New").imageRefs[0]).toMatch(/^\.wr-/);
  });

  test("two faces of one install keep their own bytes under one name", async () => {
    const { readImages } = await installFaces([
      createImageFace("A", "dial.png", "a"),
      createImageFace("B", "dial.png", "b"),
    ]);
    expect([await readImages("A"), await readImages("B")]).toEqual([["a"], ["b"]]);
  });

  test("installed content is reused under its own name", async () => {
    const { listNames } = await installFaces(
      [createImageFace("New", ".img7.png", "same")],
      [createImageFace("Old", ".img2.png", "same")],
    );
    expect(await listNames("images")).toEqual([".img2.png"]);
  });

  test("a font with a taken name gets a new name", async () => {
    const createFontFace = (title) => ({
      title,
      layers: [createTextLayer("x", { font: "LCD" })],
      resources: { "fonts/LCD.ttf": title },
    });
    const { host, getFace } = await installFaces([createFontFace("New")], [createFontFace("Old")]);
    const readFont = (title) => readText(host, `fonts/${getFace(title).fontRefs[0]}.ttf`);
    expect([await readFont("Old"), await readFont("New")]).toEqual(["Old", "New"]);
  });

  test("a name that storage cannot hold is replaced", async () => {
    const { getFace } = await installFaces([createImageFace("A", 'a "b"\r\nDELE c.png', "a")]);
    expect(getFace("A").imageRefs).toEqual([".wr-86f7e437faa5.png"]);
  });

  test("a decomposed name from macOS matches its reference", async () => {
    const { readImages } = await installFaces([
      { title: "A", layers: [createImageLayer("\u00e9.png")], resources: { "images/e\u0301.png": "a" } },
    ]);
    expect(await readImages("A")).toEqual(["a"]);
  });

  test.each([
    ["names it", "var_image = '.img1.png'"],
    ["builds its name", "var_image = '.img' .. index .. '.png'"],
  ])("an image keeps its name when the script %s", async (_, script) => {
    const { listNames } = await installFaces([createImageFace("A", ".img1.png", "a", { script })]);
    expect(await listNames("images")).toEqual([".img1.png"]);
  });

  test("a face fails, with nothing written, when its script needs a taken sound name", async () => {
    const createSoundFace = (title) => ({ title, script: "wm_sfx('tick')", resources: { "sfx/tick.mp3": title } });
    const { result, listNames } = await installFaces([createSoundFace("New")], [createSoundFace("Old")]);
    expect(result.skipped).toMatchObject([{ reason: "failed", cause: expect.stringContaining("tick.mp3") }]);
    expect(await listNames("watches")).toEqual(["u1.xml"]);
  });

  test("a missing image never resolves to another face's image", async () => {
    const { getFace, result } = await installFaces(
      [{ title: "New", layers: [createImageLayer(".img1.png")] }],
      [createImageFace("Old", ".img1.png", "old")],
    );
    expect(getFace("New").imageRefs).not.toContain(".img1.png");
    expect(result.notes[0].note).toContain("lacks the image .img1.png");
  });
});

describe("a face that is installed already", () => {
  const installedFace = createImageFace("A", ".img1.png", "a");

  test("is skipped, whatever its images are called", async () => {
    const { result } = await installFaces([createImageFace("A", ".img9.png", "a")], [installedFace]);
    expect(result.skipped).toMatchObject([{ reason: "notApplicable", cause: "Already installed" }]);
  });

  test.each([
    ["title", { title: "B" }],
    ["image", { resources: { "images/.img1.png": "b" } }],
    ["script", { script: "var_a = 1" }],
  ])("does not stop one with another %s", async (_, difference) => {
    const { result } = await installFaces([{ ...installedFace, ...difference }], [installedFace]);
    expect(result.updated).toBe(1);
  });

  test("is marked in the grid", async () => {
    const { workspace } = await createWorkspace([installedFace]);
    await addWatchFile(workspace, "sd", "same", await createArchive(installedFace));
    await addWatchFile(workspace, "sd", "other", await createArchive({ ...installedFace, script: "var_a = 1" }));
    const files = (await listDirectoryFiles(workspace, "sd", true)).map((file) => ({ ...file, title: "A" }));
    expect([...(await findInstalledFileIds(workspace, files))]).toEqual(["documents:SD watches/same.watch"]);
  });
});

test("installs one of two identical files", async () => {
  const { result } = await installFaces([{}, {}]);
  expect(result).toMatchObject({ updated: 1, skipped: [{ reason: "notApplicable" }] });
});

test("skips a protected archive", async () => {
  const { result } = await installFaces([{ root: PROTECTED_ROOT }]);
  expect(result.skipped).toMatchObject([{ reason: "protected" }]);
});

test("installs the good files and names the cause for a bad one", async () => {
  const { workspace } = await createWorkspace();
  const result = await installArchives(workspace, encodeText("<html>"), await createArchive());
  expect(result).toMatchObject({
    updated: 1,
    skipped: [{ reason: "failed", cause: expect.stringContaining("not a zip") }],
  });
});

test("writes a reused image again if it was deleted after planning", async () => {
  const { workspace, host } = await createWorkspace([createImageFace("Old", "dial.png", "same")]);
  await addWatchFile(workspace, "sd", "new", await createArchive(createImageFace("New", "dial.png", "same")));
  const files = await listDirectoryFiles(workspace, "sd", true);
  const plan = await planOperation(workspace, createFileInstallPlanner(files), [files[0].id]);
  await host.delete("images/dial.png");
  await executePlan(workspace, plan);
  expect(await readText(host, "images/dial.png")).toBe("same");
});

test("skips a large file that was replaced after planning", async () => {
  const { workspace } = await createWorkspace();
  const createLargeArchive = (title) =>
    createZip(createArchiveEntries(createImageFace(title, "a.png", new Uint8Array(33 * 2 ** 20))), "STORE");
  await workspace.documents.write("SD watches/a.watch", await createLargeArchive("A"));
  const files = await listDirectoryFiles(workspace, "sd", true);
  const plan = await planOperation(workspace, createFileInstallPlanner(files), [files[0].id]);
  await workspace.documents.write("SD watches/a.watch", await createArchive({ title: "B" }));
  expect((await executePlan(workspace, plan)).skipped).toMatchObject([
    { cause: "The file has changed in the meantime" },
  ]);
});

describe("SD Watches", () => {
  test("lists .watch files in any case, and nothing else", async () => {
    const { workspace } = await createWorkspace();
    for (const name of ["a.WATCH", "._a.watch", "b.zip"])
      await workspace.documents.write(`SD watches/${name}`, new Uint8Array());
    expect((await listDirectoryFiles(workspace, "sd", true)).map((file) => file.path)).toEqual(["SD watches/a.WATCH"]);
  });

  test("saves an added file beside another of the same name", async () => {
    const { workspace } = await createWorkspace();
    await addWatchFile(workspace, "sd", "Diver", await createArchive({ title: "A" }));
    expect(await addWatchFile(workspace, "sd", "diver", await createArchive({ title: "B" }))).toBe(
      "SD watches/diver (2).watch",
    );
  });

  test("keeps an added file inside the directory, whatever its name", async () => {
    const { workspace } = await createWorkspace();
    expect(await addWatchFile(workspace, "sd", "../../a/b?", await createArchive())).toBe("SD watches/a b.watch");
  });
});
