/** Fills dev/public, which the development server serves. */
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { buildSampleBundle } from "../samples/buildSampleBundle";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/public");
const WASM_MODULES = ["canvaskit-wasm/bin/full/canvaskit.wasm", "sql.js/dist/sql-wasm-browser.wasm"];

const BUNDLE_PATH = path.join(PUBLIC_DIRECTORY, "samples.zip");
const FINGERPRINT_PATH = path.join(PUBLIC_DIRECTORY, "samples.sha1");
const BUNDLE_SOURCE_DIRECTORIES = ["dev/samples", "src/Model/PhotoWatch", "src/Model/Preview", "src/Rendering"];

function computeBundleFingerprint(): string {
  const hash = createHash("sha1");
  for (const directory of BUNDLE_SOURCE_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))) {
    const fileNames = fs.readdirSync(directory, { recursive: true, encoding: "utf8" }).sort();
    for (const fileName of fileNames.filter((name) => name.endsWith(".ts"))) {
      hash.update(fs.readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest("hex");
}

async function updateSampleBundle(): Promise<void> {
  const fingerprint = computeBundleFingerprint();
  const isBuilt = fs.existsSync(BUNDLE_PATH) && fs.existsSync(FINGERPRINT_PATH);
  if (isBuilt && fs.readFileSync(FINGERPRINT_PATH, "utf8") === fingerprint) return;

  console.log("Drawing the sample faces...");
  // A running server never serves half a bundle.
  const temporaryPath = `${BUNDLE_PATH}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, await buildSampleBundle());
  fs.renameSync(temporaryPath, BUNDLE_PATH);
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}

fs.mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
for (const wasmModule of WASM_MODULES) {
  fs.copyFileSync(require.resolve(wasmModule), path.join(PUBLIC_DIRECTORY, path.basename(wasmModule)));
}
fs.cpSync(path.join(ROOT_DIRECTORY, "web"), path.join(PUBLIC_DIRECTORY, "web"), { recursive: true });
void updateSampleBundle();
