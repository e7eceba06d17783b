import { createEditPlanner } from "../src/Model/Operations/planEdit";
import { createArchive, createImageLayer, createTextLayer, HAND_LAYERS } from "./support/faces";
import { describeFaultSweep } from "./support/faultSweep";
import { createFileInstallPlanner } from "../src/Model/Install/planFileOperations";
import { listDirectoryFiles } from "../src/Model/Install/watchDirectories";
import { installArchives, runOperation, undoOperation } from "./support/workspace";

const stopwatchPlanner = createEditPlanner({ name: "addWidget", widget: "stopwatch" });
const FACES = [{ title: "Diver" }, { title: "Pilot", script: "var_x = 1" }];

/** Two faces that share one image and a font, and have one image of their own each. */
function createArchives() {
  return Promise.all(
    ["Diver", "Pilot"].map((title) =>
      createArchive({
        title,
        script: `var_name = "${title}"`,
        layers: [createImageLayer(".img1.png"), createImageLayer(".img2.png"), createTextLayer(title), ...HAND_LAYERS],
        resources: { "images/.img1.png": "shared", "images/.img2.png": title, "fonts/Roboto-Regular.ttf": "font" },
      }),
    ),
  );
}

describeFaultSweep("an install", {
  async prepare(workspace) {
    for (const [index, archive] of (await createArchives()).entries()) {
      await workspace.documents.write(`SD watches/${index}.watch`, archive);
    }
    return listDirectoryFiles(workspace, "sd", true);
  },
  operate: (workspace, files) =>
    runOperation(
      workspace,
      createFileInstallPlanner(files),
      files.map((file) => file.id),
    ),
});

describeFaultSweep("an edit", {
  faces: FACES,
  operate: (workspace) => runOperation(workspace, stopwatchPlanner),
});

describeFaultSweep("the undo of an edit", {
  faces: FACES,
  prepare: (workspace) => runOperation(workspace, stopwatchPlanner),
  operate: undoOperation,
});

describeFaultSweep("the undo of an install", {
  prepare: async (workspace) => installArchives(workspace, ...(await createArchives())),
  operate: undoOperation,
});
