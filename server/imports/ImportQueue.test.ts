import { setImmediate } from "node:timers/promises";

import { noop } from "es-toolkit";

import { ImportQueue } from "./ImportQueue";

/** Creates a queue with a large task that never ends for each of `operatorIds`. */
function createBusyQueue(operatorIds) {
  const queue = new ImportQueue();
  for (const id of operatorIds) void queue.runTask(id, "large", () => new Promise(noop));
  return queue;
}

describe("ImportQueue", () => {
  it("runs a large task while another operator has several", async () => {
    const queue = createBusyQueue(["first", "first", "first"]);

    await expect(queue.runTask("second", "large", async () => "result")).resolves.toBe("result");
  });

  it("runs a small task while large tasks fill their slots", async () => {
    const queue = createBusyQueue(["first", "second", "third"]);

    await expect(queue.runTask("fourth", "small", async () => "result")).resolves.toBe("result");
  });

  it("runs one task at a time for an operator", async () => {
    const task = vi.fn();

    void createBusyQueue(["first"]).runTask("first", "small", task);
    await setImmediate();

    expect(task).not.toHaveBeenCalled();
  });

  it("refuses an operator's seventh pending task", async () => {
    const queue = createBusyQueue(Array(6).fill("first"));

    await expect(queue.runTask("first", "small", vi.fn())).rejects.toMatchObject({ status: 429 });
  });
});
