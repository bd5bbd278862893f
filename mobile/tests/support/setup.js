import { format } from "node:util";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { WebSocket } from "ws";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm.replace("-", ""), text),
  };
});

globalThis.WebSocket = WebSocket;
// The test renderer has no native views, and the bottom sheet warns without a handle for its list.
jest.spyOn(jest.requireActual("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);
configure({ asyncUtilTimeout: 15_000 });

// On iOS, react-native-maps asks whether its Google Maps views are linked, as they are in a release.
jest.requireActual("react-native").UIManager.hasViewManagerConfig = (name) =>
  /GoogleMap/.test(name);

// The timers that collect unused queries must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

let warnings;

beforeEach(() => {
  // Responses of a real server arrive at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  warnings = [];
  for (const level of ["warn", "error"]) {
    jest.spyOn(console, level).mockImplementation((...values) => warnings.push(format(...values)));
  }
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
