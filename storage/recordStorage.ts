import type { ZodType } from "zod";
import { createTaskQueue, type EnqueueTask } from "@/storage/taskQueue";
import type { KeyValueStorage } from "@/types/services";
import type { ReadError } from "@/types/storage";

interface ReadResult<Value> {
  /** Null for an absent key and after an error. */
  value: Value | null;
  error: ReadError | null;
}

/** Thrown in place of a write that would replace a record whose read was rejected. */
export class UnreadRecordError extends Error {
  constructor(key: string) {
    super(`Key "${key}" must be read before it is overwritten`);
  }
}

/** Stores one JSON record per key. The operations on one key run one at a time, in call order. */
export interface RecordStorage {
  /** Never rejects. A key whose text is already known is not read from storage again. */
  readRecord: <Value>(key: string, schema: ZodType<Value>) => Promise<ReadResult<Value>>;
  /** True from a rejected read of `key` until a read of it returns. */
  isUnread: (key: string) => boolean;
  /**
   * Stores `value`, or removes the key if `value` is null. Rejects when that failed or the key is
   * unread; the key then keeps its previous text.
   */
  writeRecord: (key: string, value: unknown) => Promise<void>;
  /**
   * Reads the record, then writes and returns the result of `getNextValue`, which receives null for
   * an absent or corrupt record. Rejects like `writeRecord`, and if `schema` rejects the result.
   */
  updateRecord: <Value, NextValue extends Value | null>(
    key: string,
    schema: ZodType<Value>,
    getNextValue: (storedValue: Value | null) => NextValue
  ) => Promise<NextValue>;
  /** Removes the key even if it is unread. */
  removeRecord: (key: string) => Promise<void>;
}

function parseRecord<Value>(text: string | null, schema: ZodType<Value>): ReadResult<Value> {
  try {
    return { value: text === null ? null : schema.parse(JSON.parse(text)), error: null };
  } catch {
    return { value: null, error: "corrupt" };
  }
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const confirmedTextByKey = new Map<string, string | null>();
  const unreadKeys = new Set<string>();
  const queuesByKey = new Map<string, EnqueueTask>();

  function enqueueTask<Result>(key: string, runTask: () => Promise<Result>) {
    const enqueueKeyTask = queuesByKey.get(key) ?? createTaskQueue();
    queuesByKey.set(key, enqueueKeyTask);
    return enqueueKeyTask(runTask);
  }

  function confirmText(key: string, text: string | null) {
    confirmedTextByKey.set(key, text);
    unreadKeys.delete(key);
  }

  async function storeText(key: string, text: string | null) {
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    confirmText(key, text);
  }

  async function readValue<Value>(key: string, schema: ZodType<Value>): Promise<ReadResult<Value>> {
    if (!confirmedTextByKey.has(key)) {
      try {
        confirmText(key, await storage.getItem(key));
      } catch {
        unreadKeys.add(key);
        return { value: null, error: "rejected" };
      }
    }
    return parseRecord(confirmedTextByKey.get(key) ?? null, schema);
  }

  async function writeValue(key: string, value: unknown) {
    if (unreadKeys.has(key)) {
      throw new UnreadRecordError(key);
    }
    try {
      await storeText(key, value === null ? null : JSON.stringify(value));
    } catch (error) {
      // On iOS, AsyncStorage keeps a rejected value in memory and flushes it with the next write of
      // any key. Storing the previous text replaces that value, even if this write is rejected too.
      await Promise.allSettled([storeText(key, confirmedTextByKey.get(key) ?? null)]);
      throw error;
    }
  }

  return {
    readRecord: (key, schema) => enqueueTask(key, () => readValue(key, schema)),
    isUnread: (key) => unreadKeys.has(key),
    writeRecord: (key, value) => enqueueTask(key, () => writeValue(key, value)),
    updateRecord: (key, schema, getNextValue) =>
      enqueueTask(key, async () => {
        const { value, error } = await readValue(key, schema);
        if (error === "rejected") {
          throw new UnreadRecordError(key);
        }
        const nextValue = getNextValue(value);
        await writeValue(key, schema.nullable().parse(nextValue));
        return nextValue;
      }),
    removeRecord: (key) => enqueueTask(key, () => storeText(key, null)),
  };
}
