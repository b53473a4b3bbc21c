import { setImmediate } from "node:timers/promises";

const MAX_BLOCKING_MS = 3;

/** A loop that lets the server handle other requests every few milliseconds. */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  handleItem: (item: Item, index: number) => void,
): Promise<void> {
  let lastYieldMs = performance.now();
  let index = 0;
  for (const item of items) {
    handleItem(item, index);
    index += 1;
    if (performance.now() - lastYieldMs > MAX_BLOCKING_MS) {
      await setImmediate();
      lastYieldMs = performance.now();
    }
  }
}
