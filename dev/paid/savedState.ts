import type { Secrets } from '@/services/ports/system';
import pLimit from 'p-limit';

/** Where a stand-in keeps its state. It must outlast a reinstall, as a store account and a server do. */
export type StateStorage = Secrets;

/** Gives a function that loads the state, lets `work` read or change it, and saves it, one at a time. */
export function savedState<State>(storage: StateStorage, key: string, initial: () => State) {
  const inTurn = pLimit(1);
  return <Result>(work: (state: State) => Result) =>
    inTurn(async () => {
      const saved = await storage.get(key);
      const state = saved ? (JSON.parse(saved) as State) : initial();
      const result = work(state);
      if (JSON.stringify(state) !== saved) await storage.set(key, JSON.stringify(state));
      return result;
    });
}

export function memoryStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
  };
}
