import type { KeyValueStorage } from "@/types/services";

type StorageOperation = "get" | "set" | "remove";

interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The key of each completed set and remove, in order. */
  writtenKeys: string[];
  /** Assign a predicate to inject failures. */
  shouldReject: (operation: StorageOperation, key: string) => boolean;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  function runOperation<Result>(
    operation: StorageOperation,
    key: string,
    applyOperation: () => Result
  ) {
    if (storage.shouldReject(operation, key)) {
      return Promise.reject(new Error(`Injected failure of ${operation} for key "${key}"`));
    }
    if (operation !== "get") {
      storage.writtenKeys.push(key);
    }
    return Promise.resolve(applyOperation());
  }

  const entries = new Map(Object.entries(initialEntries));
  const storage: MemoryStorage = {
    entries,
    writtenKeys: [],
    shouldReject: () => false,
    getItem: (key) => runOperation("get", key, () => entries.get(key) ?? null),
    setItem: (key, value) =>
      runOperation("set", key, () => {
        entries.set(key, value);
      }),
    removeItem: (key) =>
      runOperation("remove", key, () => {
        entries.delete(key);
      }),
  };
  return storage;
}
