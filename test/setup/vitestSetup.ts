import { stopTestRuntimes } from "../support/testRuntime";

afterEach(stopTestRuntimes);

// The next test file runs in the same worker.
afterAll(() => {
  vi.useRealTimers();
});
