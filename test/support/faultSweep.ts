import { MemoryStorage } from "../../dev/standIns/MemoryStorage";
import { refreshCollection } from "../../src/Model/Operations/planOperation";
import { isTemporaryPath } from "../../src/Model/temporaryPaths";
import type { Workspace } from "../../src/Model/Workspace";
import type { FileStorage } from "../../src/Services/FileStorage";
import { writeInstalledFaces, type FaceSpec } from "./faces";
import { readFaceStates } from "./faceStates";
import { FAULT_MODES, FaultInjector, type FaultMode } from "./FaultInjector";
import { createModelServices, openTestWorkspace, readTree } from "./workspace";

export interface FaultScenario<Setup> {
  faces?: FaceSpec[];
  /** Runs without faults. Its result is passed to `operate`. */
  prepare?(workspace: Workspace): Promise<Setup>;
  /** Runs with the fault. It may reject. */
  operate(workspace: Workspace, setup: Setup): Promise<unknown>;
  /** Further assertions, after the restart and recovery. */
  verify?(workspace: Workspace, setup: Setup): Promise<void>;
}

const HOST_FACTORIES: Record<string, () => FileStorage> = {
  "an atomic rename": () => new MemoryStorage(),
  "no atomic rename or file times": () => new MemoryStorage({ canReplaceByRename: false, canSetModifiedTime: false }),
};

/** Runs the scenario with one fault, then restarts and recovers. Calls to the host and to documents are counted. */
async function runWithFault<Setup>(
  scenario: FaultScenario<Setup>,
  host: FileStorage,
  callIndex: number,
  mode: FaultMode,
) {
  const injector = new FaultInjector();
  const services = createModelServices();
  await host.write(".nomedia", new Uint8Array());
  await writeInstalledFaces(host, scenario.faces ?? []);
  const faultyServices = { ...services, documents: injector.wrap(services.documents) };
  const workspace = await openTestWorkspace(faultyServices, injector.wrap(host));
  await refreshCollection(workspace);
  const setup = (await scenario.prepare?.(workspace)) as Setup;
  const statesBefore = await readFaceStates(host);

  injector.arm(callIndex, mode);
  await scenario.operate(workspace, setup).catch((error: unknown) => {
    if (injector.callCount <= callIndex) throw error;
  });
  const { callCount } = injector;
  injector.disarm();

  const restartedWorkspace = await openTestWorkspace(services, host);
  await refreshCollection(restartedWorkspace);
  await scenario.verify?.(restartedWorkspace, setup);
  const paths = Object.keys({ ...(await readTree(host)), ...(await readTree(services.documents)) });
  const pendingSteps = await restartedWorkspace.journal.getSteps({ state: "pending" });
  return { callCount, statesBefore, statesAfter: await readFaceStates(host), paths, pendingSteps };
}

/** Fails storage call N, for every N, and asserts that each face ends wholly old or wholly new. */
export async function sweepFaults<Setup>(
  scenario: FaultScenario<Setup>,
  mode: FaultMode,
  createHost: () => FileStorage,
): Promise<void> {
  const reference = await runWithFault(scenario, createHost(), Infinity, mode);
  const oldStates = [...reference.statesBefore.values()];
  const newStates = [...reference.statesAfter.values()];
  // Ids of installed faces come from the clock, so they differ between runs; the count of lasting faces does not.
  const lastingCount = [...reference.statesBefore.keys()].filter((id) => reference.statesAfter.has(id)).length;
  expect(reference.callCount).toBeGreaterThan(0);

  for (let callIndex = 0; callIndex < reference.callCount; callIndex++) {
    const { statesBefore, statesAfter, paths, pendingSteps } = await runWithFault(
      scenario,
      createHost(),
      callIndex,
      mode,
    );
    const mixedIds = [...statesAfter].filter(([, state]) => !oldStates.includes(state) && !newStates.includes(state));
    const survivorCount = [...statesBefore.keys()].filter((id) => statesAfter.has(id)).length;
    expect({
      callIndex,
      mixedIds,
      lostFaceCount: Math.max(0, lastingCount - survivorCount),
      temporaryPaths: paths.filter(isTemporaryPath),
      pendingSteps,
    }).toEqual({ callIndex, mixedIds: [], lostFaceCount: 0, temporaryPaths: [], pendingSteps: [] });
  }
}

/** Defines one test per fault mode and kind of storage. */
export function describeFaultSweep<Setup>(operationName: string, scenario: FaultScenario<Setup>): void {
  describe.each(Object.entries(HOST_FACTORIES))(`${operationName} on a storage with %s`, (_, createHost) => {
    test.each(FAULT_MODES)("leaves each face wholly old or wholly new after any fault in mode %s", (mode) =>
      sweepFaults(scenario, mode, createHost),
    );
  });
}
