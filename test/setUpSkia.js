/** Component tests draw with the real Skia, through the package's own mock and CanvasKit. Its views stay empty. */
const fs = require("node:fs");
const { TextDecoder } = require("node:util");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

// The mock takes this object when the app is imported, which is before the WebAssembly module can finish loading.
global.CanvasKit = {};
require("@shopify/react-native-skia/jestSetup");

beforeAll(async () => {
  const wasmBinary = fs.readFileSync(require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"));
  // CanvasKit creates a UTF-16 decoder as it loads, which Expo's TextDecoder lacks. The app keeps Expo's.
  const expoTextDecoder = global.TextDecoder;
  global.TextDecoder = TextDecoder;
  Object.assign(global.CanvasKit, await initializeCanvasKit({ wasmBinary }));
  global.TextDecoder = expoTextDecoder;
});
