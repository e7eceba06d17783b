/** The mocks that the native libraries ship for Jest. */
require("react-native-gesture-handler/jestSetup");
const { timeoutManager } = require("@tanstack/react-query");
const { configure } = require("@testing-library/react-native");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// FlashList 2.0's own jestSetup replaces the list with an export that does not exist, so only its sizes are taken.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

configure({ asyncUtilTimeout: 15_000 });

// The query cache's garbage-collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The whole app runs, so scans and thumbnails update the screen on their own schedule. Tests wait with findBy.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
