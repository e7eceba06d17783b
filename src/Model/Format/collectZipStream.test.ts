import { randomBytes } from "node:crypto";
import { createArchive } from "../../../test/support/faces";
import { readArchive, writeArchive } from "./archive";

afterEach(() => jest.restoreAllMocks());

test("an archive survives a pause after every chunk, in writing and in reading", async () => {
  const resources = {
    "images/a.png": new Uint8Array(randomBytes(100_000)),
    "images/empty.png": "",
    "fonts/b.ttf": "b",
  };
  const files = await readArchive(await createArchive({ script: "var_a = 1\n".repeat(10_000), resources }));
  let nowMs = performance.now();
  jest.spyOn(performance, "now").mockImplementation(() => (nowMs += 100));
  expect(await readArchive(await writeArchive(files))).toEqual(files);
});
