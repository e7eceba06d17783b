/** Fails FTP command N of an operation, for every N, so that faults also land inside one storage call. */
import type { FtpFault } from "../../dev/node/ftpServer/FtpBehavior";
import { openNodeFtpStorage } from "../../dev/node/openNodeFtpStorage";
import { createFileInstallPlanner } from "../../src/Model/Install/planFileOperations";
import { listDirectoryFiles } from "../../src/Model/Install/watchDirectories";
import { executePlan } from "../../src/Model/Operations/executePlan";
import type { OperationPlan } from "../../src/Model/Operations/OperationPlan";
import { createEditPlanner } from "../../src/Model/Operations/planEdit";
import { planOperation, refreshCollection } from "../../src/Model/Operations/planOperation";
import { createUndoPlanner } from "../../src/Model/Operations/planUndo";
import { planDelete } from "../../src/Model/Organize/planDelete";
import type { Workspace } from "../../src/Model/Workspace";
import { createArchive, createImageLayer, HAND_LAYERS, type FaceSpec } from "../support/faces";
import { readFaceStates } from "../support/faceStates";
import { createWorkspace, openTestWorkspace, runOperation } from "../support/workspace";
import { startScriptedServer } from "./scriptedServer";

/** A timeout that fires early on a busy machine is only one more fault. */
const STALL_TIMEOUT_MS = 100;
/** Runs overlap, because most of their time is spent waiting for a timeout or a reconnect. */
const CONCURRENT_RUN_COUNT = 25;

const FACE: FaceSpec = {
  layers: [createImageLayer(".img1.png"), ...HAND_LAYERS],
  preview: null,
  resources: { "images/.img1.png": "dial" },
};
const planStopwatch = createEditPlanner({ name: "addWidget", widget: "stopwatch" });

type PlanFactory = (workspace: Workspace) => Promise<OperationPlan>;

const PLAN_FACTORIES: Record<string, PlanFactory> = {
  async install(workspace) {
    const archive = await createArchive({ ...FACE, title: "New", resources: { "images/.img1.png": "new dial" } });
    await workspace.documents.write("SD watches/new.watch", archive);
    const planner = createFileInstallPlanner(await listDirectoryFiles(workspace, "sd", true));
    return planOperation(workspace, planner, ["documents:SD watches/new.watch"]);
  },
  stopwatch: (workspace) => planOperation(workspace, planStopwatch, ["u1.xml", "u2.xml"]),
  async undo(workspace) {
    const { operationId } = await runOperation(workspace, planStopwatch, ["u1.xml"]);
    return planOperation(workspace, createUndoPlanner(operationId ?? -1), []);
  },
  delete: (workspace) => planOperation(workspace, planDelete, ["u1.xml"]),
};

interface FaultMode {
  fault: FtpFault;
  /** The fault of every command after the first faulty one. */
  laterFault: FtpFault | null;
}

const FAULT_MODES: Record<string, FaultMode> = {
  "loses one reply": { fault: "loseReply", laterFault: null },
  "loses a reply and then drops every connection": { fault: "loseReply", laterFault: "drop" },
  stalls: { fault: "stall", laterFault: "stall" },
};

async function runWithFault(createPlan: PlanFactory, { fault, laterFault }: FaultMode, faultIndex: number) {
  const { server, files, storage } = await startScriptedServer();
  const { workspace, services } = await createWorkspace([FACE, { preview: null }], files);
  const plan = await createPlan(workspace);
  const oldStates = [...(await readFaceStates(files)).values()];

  let commandCount = 0;
  server.behavior.getFault = () => {
    const commandIndex = commandCount++;
    return commandIndex < faultIndex ? null : commandIndex === faultIndex ? fault : laterFault;
  };
  const timeoutMs = fault === "stall" && faultIndex < Infinity ? STALL_TIMEOUT_MS : undefined;
  const host = openNodeFtpStorage({ login: server.login, basePath: "/", timeoutMs });
  const result = await executePlan({ ...workspace, host }, plan);
  host.close();
  server.behavior.getFault = () => null;

  await refreshCollection(await openTestWorkspace(services, storage));
  const states = [...(await readFaceStates(files)).values()];
  return { commandCount, result, oldStates, states, paths: [...files.getSnapshot().keys()] };
}

describe.each(Object.entries(PLAN_FACTORIES))("%s over FTP", (_, createPlan) => {
  test.each(Object.entries(FAULT_MODES))("leaves each face wholly old or new if the server %s", async (_, mode) => {
    const reference = await runWithFault(createPlan, mode, Infinity);
    expect(reference.result).toMatchObject({ skipped: [] });

    const checkRun = async (faultIndex: number) => {
      const { result, oldStates, states, paths } = await runWithFault(createPlan, mode, faultIndex);
      const countMissing = (from: string[], to: string[]) => from.filter((state) => !to.includes(state)).length;
      expect({
        faultIndex,
        mixedCount: countMissing(states, [...oldStates, ...reference.states]),
        // A face that is reported as updated is new, and every other face is old.
        changedCount: Math.max(countMissing(states, oldStates), countMissing(oldStates, states)),
        itemCount: result.updated + result.skipped.length,
        temporaryPaths: paths.filter((path) => path.endsWith(".tmp")),
      }).toEqual({
        faultIndex,
        mixedCount: 0,
        changedCount: mode.laterFault ? result.updated : reference.result.updated,
        itemCount: reference.result.updated,
        temporaryPaths: [],
      });
    };
    for (let startIndex = 0; startIndex < reference.commandCount; startIndex += CONCURRENT_RUN_COUNT) {
      const runCount = Math.min(CONCURRENT_RUN_COUNT, reference.commandCount - startIndex);
      await Promise.all(Array.from({ length: runCount }, (_, offset) => checkRun(startIndex + offset)));
    }
  });
});
