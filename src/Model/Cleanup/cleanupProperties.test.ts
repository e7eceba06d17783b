import fc from "fast-check";
import { createImageLayer, PROTECTED_ROOT, type FaceSpec } from "../../../test/support/faces";
import { readResolvedFaces } from "../../../test/support/resolvedFaces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { OperationResult, Planner } from "../Operations/OperationPlan";
import { planDelete } from "../Organize/planDelete";
import type { Workspace } from "../Workspace";
import { planDuplicates } from "./planDuplicates";
import { planMergeImages } from "./planMergeImages";
import { planUnusedImages } from "./planUnusedImages";

const PARAMETERS = { seed: 5, numRuns: 60 };
/** Few names and fewer contents, so that shared, identical, unused and missing images are all common. */
const IMAGES = { ".img1.png": "red", ".img2.png": "red", ".img3.png": "tan", "a.png": "tan", "b.png": "red" };
const RESOURCES = Object.fromEntries(Object.entries(IMAGES).map(([name, content]) => [`images/${name}`, content]));

const deleteNewestFace: Planner = (workspace, ids, control) => planDelete(workspace, ids.slice(0, 1), control);
const CLEANUP_PLANNERS: Planner[] = [planDuplicates, planMergeImages, planUnusedImages];

const arbitraryName = fc.constantFrom(...Object.keys(IMAGES), "missing.png");
const arbitraryFace: fc.Arbitrary<FaceSpec> = fc.record({
  layers: fc
    .array(arbitraryName, { minLength: 1, maxLength: 2 })
    .map((frameNames) => [createImageLayer(frameNames.join("`"))]),
  script: fc.constantFrom(undefined, undefined, undefined, "var_a = 1", "var_a = 'b.png'"),
  root: fc.constantFrom({}, {}, {}, {}, PROTECTED_ROOT),
  resources: fc.constant(RESOURCES),
});
const arbitraryFaces = fc.array(arbitraryFace, { minLength: 2, maxLength: 10 });

function createArbitrarySequence(planners: Planner[]): fc.Arbitrary<Planner[]> {
  return fc.array(fc.constantFrom(...planners), { minLength: 1, maxLength: 4 });
}

/** Resolves to the results of the operations that changed a file. */
async function runSequence(workspace: Workspace, planners: Planner[]): Promise<OperationResult[]> {
  const results: OperationResult[] = [];
  for (const planner of planners) results.push(await runOperation(workspace, planner));
  return results.filter((result) => result.operationId !== null);
}

test("after any sequence of tools, every remaining face resolves each reference to the same bytes", async () => {
  const arbitrarySequence = createArbitrarySequence([...CLEANUP_PLANNERS, deleteNewestFace]);
  const property = fc.asyncProperty(arbitraryFaces, arbitrarySequence, async (faces, planners) => {
    const { workspace, host } = await createWorkspace(faces);
    const facesBefore = await readResolvedFaces(host);
    await runSequence(workspace, planners);
    expect(facesBefore).toMatchObject(await readResolvedFaces(host));
  });
  await fc.assert(property, PARAMETERS);
});

test("Duplicates leaves exactly one of each distinct unprotected face", async () => {
  const property = fc.asyncProperty(arbitraryFaces, async (faces) => {
    const { workspace, host } = await createWorkspace(faces.map((face) => ({ ...face, root: {} })));
    const distinctFaces = new Set(Object.values(await readResolvedFaces(host)));
    await runOperation(workspace, planDuplicates);
    expect(Object.values(await readResolvedFaces(host)).sort()).toEqual([...distinctFaces].sort());
  });
  await fc.assert(property, PARAMETERS);
});

test("a second run of a tool changes nothing", async () => {
  const property = fc.asyncProperty(arbitraryFaces, fc.constantFrom(...CLEANUP_PLANNERS), async (faces, planner) => {
    const { workspace } = await createWorkspace(faces);
    await runOperation(workspace, planner);
    expect((await runOperation(workspace, planner)).updated).toBe(0);
  });
  await fc.assert(property, PARAMETERS);
});

test("undoing any sequence from its end restores every byte", async () => {
  const arbitrarySequence = createArbitrarySequence([...CLEANUP_PLANNERS, deleteNewestFace]);
  const property = fc.asyncProperty(arbitraryFaces, arbitrarySequence, async (faces, planners) => {
    const { workspace, host } = await createWorkspace(faces);
    const expectedTree = await readTree(host);
    for (const result of (await runSequence(workspace, planners)).reverse()) await undoOperation(workspace, result);
    expect(await readTree(host)).toEqual(expectedTree);
  });
  await fc.assert(property, PARAMETERS);
});

test("undoing any sequence from its start never leaves a face with other bytes", async () => {
  const arbitrarySequence = createArbitrarySequence([...CLEANUP_PLANNERS, deleteNewestFace]);
  const property = fc.asyncProperty(arbitraryFaces, arbitrarySequence, async (faces, planners) => {
    const { workspace, host } = await createWorkspace(faces);
    const facesBefore = await readResolvedFaces(host);
    for (const result of await runSequence(workspace, planners)) {
      await undoOperation(workspace, result);
      expect(facesBefore).toMatchObject(await readResolvedFaces(host));
    }
  });
  await fc.assert(property, PARAMETERS);
});
