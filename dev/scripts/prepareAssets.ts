/** Fills dev/public, which the development server serves. */
import fs from "node:fs";
import path from "node:path";

const PUBLIC_DIRECTORY = path.join(__dirname, "../public");
const WASM_MODULES = ["canvaskit-wasm/bin/full/canvaskit.wasm", "sql.js/dist/sql-wasm-browser.wasm"];

fs.mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
for (const wasmModule of WASM_MODULES) {
  fs.copyFileSync(require.resolve(wasmModule), path.join(PUBLIC_DIRECTORY, path.basename(wasmModule)));
}
