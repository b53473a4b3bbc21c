import pLimit from "p-limit";

/**
 * Returns a function that runs `task` without overlap. All calls during a run share the next run,
 * so calls cannot accumulate while requests are timing out.
 */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const runExclusively = pLimit(1);
  let nextRun: Promise<Result> | null = null;

  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
