import { setImmediate } from "node:timers/promises";

import { noop, range } from "es-toolkit";

import { OperatorQueue } from "./OperatorQueue";
/** Creates a queue in which the operator `first` has `taskCount` tasks that never end. */
function createBusyQueue(taskCount: number) {
  const queue = new OperatorQueue({ maxRunningCount: 1, maxWaitingCount: 2 });
  range(taskCount).forEach(() => void queue.runTask("first", () => new Promise(noop)));
  return queue;
}

it("runs a task while another operator's queue is full", async () => {
  await expect(createBusyQueue(3).runTask("second", async () => "result")).resolves.toBe("result");
});

it("holds a task while the operator's limit is reached", async () => {
  const task = vi.fn();
  void createBusyQueue(1).runTask("first", task);
  await setImmediate();

  expect(task).not.toHaveBeenCalled();
});

it("refuses a task when the operator's queue is full", async () => {
  await expect(createBusyQueue(3).runTask("first", vi.fn())).rejects.toMatchObject({ status: 429 });
});
