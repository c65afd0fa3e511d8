import type { KeyValueStorage } from "@/types/services";

type StorageOperation = "get" | "set" | "remove";

interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The key of each completed set and remove, in order. */
  writtenKeys: string[];
  /** Assign a predicate to inject failures. */
  shouldReject: (operation: StorageOperation, key: string) => boolean;
  /** The duration of each set and remove. */
  writeDelayMs: number;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  async function runOperation<Result>(
    operation: StorageOperation,
    key: string,
    applyOperation: () => Result
  ) {
    if (operation !== "get" && storage.writeDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, storage.writeDelayMs));
    }
    if (storage.shouldReject(operation, key)) {
      throw new Error(`Injected failure of ${operation} for key "${key}"`);
    }
    if (operation !== "get") {
      storage.writtenKeys.push(key);
    }
    return applyOperation();
  }

  const entries = new Map(Object.entries(initialEntries));
  const storage: MemoryStorage = {
    entries,
    writtenKeys: [],
    shouldReject: () => false,
    writeDelayMs: 0,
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
