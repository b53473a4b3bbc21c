import { range } from "es-toolkit";

import { waitUntil } from "@test/support/waitUntil";

import { coalesceRuns } from "./coalesceRuns";

describe("coalesceRuns", () => {
  it("answers every call during a run with one later run", async () => {
    let finishFirstRun;
    const task = vi
      .fn()
      .mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)))
      .mockResolvedValueOnce("second");
    const runTask = coalesceRuns(task);
    void runTask();
    await waitUntil(() => expect(task).toHaveBeenCalled());

    const results = Promise.all(range(3).map(runTask));
    finishFirstRun("first");

    expect(await results).toEqual(["second", "second", "second"]);
  });

  it("runs again after a rejection", async () => {
    const runTask = coalesceRuns(
      vi.fn().mockRejectedValueOnce(new Error("Failed")).mockResolvedValueOnce("second"),
    );
    await Promise.allSettled([runTask()]);

    expect(await runTask()).toBe("second");
  });
});
