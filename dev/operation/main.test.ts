import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createArchive } from "../../test/support/faces";

let directory;
beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "watchroll-operation-"));
  fs.mkdirSync(path.join(directory, "host"));
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

function runCommand(...commandArguments) {
  const options = ["--host", path.join(directory, "host"), "--data", path.join(directory, "data")];
  const nodeArguments = ["--import", "tsx", path.join(__dirname, "main.ts"), ...options, ...commandArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: "utf8" });
}

test("keeps the journal between runs, so that undo reverts the previous command", async () => {
  const archivePath = path.join(directory, "diver.watch");
  fs.writeFileSync(archivePath, await createArchive({ title: "Diver" }));
  runCommand("install", archivePath);
  expect(JSON.parse(runCommand("addWidget", "stopwatch").stdout)).toMatchObject({ updated: 1, skipped: [] });
  runCommand("undo");
  expect(JSON.parse(runCommand("list").stdout)).toMatchObject([{ title: "Diver", hasStopwatch: false }]);
});

test("reports a failed file in the result and exits with 0", () => {
  const { status, stdout } = runCommand("install", "missing.watch");
  expect([status, JSON.parse(stdout).skipped[0].cause]).toEqual([0, "Can't find missing.watch"]);
});

test("exits with 1 and prints no result when the whole operation is refused", () => {
  expect(runCommand("undo")).toMatchObject({ status: 1, stdout: "", stderr: "There is nothing to undo\n" });
});
