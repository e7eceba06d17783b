import { PROTECTED_ROOT, type FaceSpec } from "../../../test/support/faces";
import { createWorkspace, runOperation } from "../../../test/support/workspace";
import { createCopyNamesPlanner } from "./planCopyNames";

async function copyNames(faces: FaceSpec[], ids?: string[]): Promise<string | undefined> {
  let copiedText: string | undefined;
  const planner = createCopyNamesPlanner(async (text) => void (copiedText = text));
  await runOperation((await createWorkspace(faces)).workspace, planner, ids);
  return copiedText;
}

test("copies the full titles in selection order, protected ones included", async () => {
  const faces = [{ title: "R&D [blue]" }, { title: "Locked", root: PROTECTED_ROOT }];
  expect(await copyNames(faces, ["u2.xml", "u1.xml"])).toBe("Locked\nR&D [blue]");
});

test("keeps a title with a line feed on one line", async () => {
  expect(await copyNames([{ title: "Two\nlines" }])).toBe("Two lines");
});

test("leaves the clipboard alone when every selected face is gone", async () => {
  expect(await copyNames([], ["u1.xml"])).toBeUndefined();
});

test("reports a clipboard that refuses the text", async () => {
  const { workspace } = await createWorkspace([{}]);
  const planner = createCopyNamesPlanner(() => Promise.reject(new Error("refused")));
  expect(await runOperation(workspace, planner)).toMatchObject({ updated: 0, skipped: [{ reason: "failed" }] });
});
