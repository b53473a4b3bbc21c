import { setImmediate } from "node:timers/promises";

const MAX_BLOCKING_MS = 3;

/** A loop that lets the server handle other requests every few milliseconds. */
export async function forEachYielding<Item>(
  items: Item[],
  handleItem: (item: Item, index: number) => void,
): Promise<void> {
  let lastYieldMs = performance.now();
  for (const [index, item] of items.entries()) {
    handleItem(item, index);
    if (performance.now() - lastYieldMs > MAX_BLOCKING_MS) {
      await setImmediate();
      lastYieldMs = performance.now();
    }
  }
}
