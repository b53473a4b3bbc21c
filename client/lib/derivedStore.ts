import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

/** Returns a view of `sources` that is computed once for each change, however many screens read it. */
export function createDerivedStore<State>(
  sources: { subscribe: (listener: () => void) => unknown }[],
  deriveState: (previousState?: State) => State,
): ReadonlyStore<State> {
  const { setState, ...store } = createStore(() => deriveState());

  function updateState(): void {
    const state = deriveState(store.getState());
    if (!shallow(state, store.getState())) setState(state, true);
  }

  for (const source of sources) source.subscribe(updateState);
  return store;
}

/** Returns `previousItems` if it has the same elements as `items`, so that nothing renders again. */
export function reuseEqualArray<Item>(previousItems: Item[] | undefined, items: Item[]): Item[] {
  if (previousItems?.length !== items.length) return items;
  return items.every((item, index) => item === previousItems[index]) ? previousItems : items;
}
