const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "test/**"];

const DEV_CODE = { group: ["**/dev/**", "**/test/**"], message: "src/ must work with dev/ and test/ deleted." };
const NODE_MODULES = { group: ["node:*"], message: "Node modules do not exist on the phone." };
const DEVICE_LAYER = { group: ["**/Device/**"], message: "Only index.ts imports src/Device." };
const FRAMEWORKS = {
  group: ["react", "react-native", "react-native-*", "expo", "expo-*", "@expo/*", "@shopify/*", "zustand"],
  message: "This layer is plain TypeScript.",
};

function forbidLayers(...layers) {
  return {
    group: layers.map((layer) => `**/${layer}/**`),
    message: "Imports run one way: Screens, Components, State, Rendering, Model, Services.",
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_CODE, NODE_MODULES, ...patterns] }] },
  };
}

const HERMES_MESSAGE = "Hermes does not implement this.";
const MISSING_METHODS = ["toSorted", "fromBase64", "toBase64", "fromHex", "toHex", "groupBy", "fromAsync"];
const MISSING_SET_METHODS = ["union", "intersection", "difference", "isSubsetOf", "isSupersetOf", "isDisjointFrom"];
const ITERATOR_HELPER_CALL =
  "MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]" +
  " > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])";

module.exports = defineConfig([
  { ignores: ["android/", "**/dist/", "**/.expo/", "dev/android/", "dev/public/", "dev/generated/"] },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**/*.ts", "src/**/*.tsx"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "no-eval": "error",
      "no-new-func": "error",
      "no-restricted-globals": [
        "error",
        ...["WebAssembly", "Buffer"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...[...MISSING_METHODS, ...MISSING_SET_METHODS].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": ["error", { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE }],
    },
  },
  restrictImports("src/**", DEVICE_LAYER),
  restrictImports("src/Components/**", forbidLayers("Device", "Screens")),
  restrictImports("src/State/**", forbidLayers("Device", "Screens", "Components")),
  restrictImports("src/Rendering/**", forbidLayers("Device", "Screens", "Components", "State")),
  restrictImports("src/Model/**", FRAMEWORKS, forbidLayers("Device", "Screens", "Components", "State", "Rendering")),
  restrictImports(
    "src/Services/**",
    FRAMEWORKS,
    forbidLayers("Device", "Screens", "Components", "State", "Rendering", "Model"),
  ),
  restrictImports("src/Device/**", forbidLayers("Screens", "Components", "State", "Model")),
]);
