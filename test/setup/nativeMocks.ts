import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";

import { stopTestRuntimes } from "../support/testRuntime";

afterEach(() => {
  cleanup();
  stopTestRuntimes();
});

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for every element, which is slow at Jest's depth of 100 frames.
Error.stackTraceLimit = 15;

// The preset's mock function would record the call that React makes for every component.
performance.now = Date.now;

// The whole app runs, with timers and requests that update it between a test's steps. The tests
// await what they assert, so React's warning about each such update is noise.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// TanStack Query's garbage collection timers would otherwise keep Jest alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
