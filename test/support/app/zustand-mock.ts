import type * as Zustand from 'zustand';

type Initializer = Zustand.StateCreator<unknown>;
type Store = Zustand.StoreApi<unknown> & { persist?: { rehydrate: () => unknown } };

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions: (() => void)[] = [];

export const { createStore, useStore } = zustand;

function createResettableStore(initializer: Initializer) {
  return zustand.create((setState, getState, store: Store) => {
    // This `setState` precedes every middleware, so a reset leaves persisted state in storage.
    resetFunctions.push(() => {
      setState(store.getInitialState(), true);
      store.persist?.rehydrate();
    });
    return initializer(setState, getState, store);
  });
}

export function create(initializer?: Initializer) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

/** Gives every module-level store the state that it has in a new process. */
export function resetStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
