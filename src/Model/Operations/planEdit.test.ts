import { readWidgetFont } from "../../../dev/node/nodeRuntime";
import { EDIT_REQUESTS, REMOVE_DIM, requestWidget } from "../../../test/support/edits";
import { createHandLayer, createTextLayer, PROTECTED_ROOT } from "../../../test/support/faces";
import { createWorkspace, readText, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import { createEditPlanner } from "./planEdit";

const FONT_PATH = "fonts/Roboto-Regular.ttf";
const datePlanner = createEditPlanner(requestWidget("date"));

test("installs the widget font that the host lacks", async () => {
  const { workspace, host } = await createWorkspace([{}, {}, {}]);
  expect((await runOperation(workspace, datePlanner)).updated).toBe(3);
  expect(await workspace.computeSha1(await host.read(FONT_PATH))).toBe(
    await workspace.computeSha1(await readWidgetFont()),
  );
});

test.each([FONT_PATH, "fonts/roboto-regular.TTF"])("uses the host's own %s", async (path) => {
  const { workspace, host } = await createWorkspace([{ resources: { [path]: "the host's font" } }]);
  expect((await runOperation(workspace, datePlanner)).updated).toBe(1);
  expect(Object.keys(await readTree(host, "fonts"))).toEqual([path]);
  expect(await readText(host, path)).toBe("the host's font");
});

test.each([requestWidget("light"), REMOVE_DIM])("installs no font for %j", async (request) => {
  const { workspace, host } = await createWorkspace([{ layers: [createHandLayer("{drs}", { display: "b" })] }]);
  expect((await runOperation(workspace, createEditPlanner(request))).updated).toBe(1);
  expect(await host.stat(FONT_PATH)).toBeNull();
});

test("installs no font when every face is skipped", async () => {
  const { workspace, host } = await createWorkspace([{ layers: [createTextLayer("{dd}")] }]);
  await runOperation(workspace, datePlanner);
  expect(await host.stat(FONT_PATH)).toBeNull();
});

test("undo keeps the font that a later edit has come to use", async () => {
  const { workspace, host } = await createWorkspace([{}, {}]);
  const firstResult = await runOperation(workspace, datePlanner, ["u1.xml"]);
  await runOperation(workspace, datePlanner, ["u2.xml"]);
  await undoOperation(workspace, firstResult);
  expect(await host.stat(FONT_PATH)).not.toBeNull();
});

test.each(EDIT_REQUESTS)("%j skips a protected face", async (request) => {
  const { workspace } = await createWorkspace([{ root: PROTECTED_ROOT }]);
  expect((await runOperation(workspace, createEditPlanner(request))).skipped).toMatchObject([{ reason: "protected" }]);
});
