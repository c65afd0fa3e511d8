import type { ZodType } from "zod";
import type { KeyValueStorage } from "@/types/services";

/** `rejected`: storage returned no text, and the record may be intact. `corrupt`: invalid text. */
type ReadError = "rejected" | "corrupt";

interface ReadResult<Value> {
  /** Null for an absent key and after an error. */
  value: Value | null;
  error: ReadError | null;
}

/** Stores one JSON record per key. */
export interface RecordStorage {
  /** Never rejects. */
  readRecord: <Value>(key: string, schema: ZodType<Value>) => Promise<ReadResult<Value>>;
  /** Rejects when `value` was not stored; the key then keeps its previous text. */
  writeRecord: (key: string, value: unknown) => Promise<void>;
  removeRecord: (key: string) => Promise<void>;
}

function parseRecord<Value>(text: string, schema: ZodType<Value>): ReadResult<Value> {
  try {
    return { value: schema.parse(JSON.parse(text)), error: null };
  } catch {
    return { value: null, error: "corrupt" };
  }
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const confirmedTextByKey = new Map<string, string | null>();
  const keysWithRejectedRead = new Set<string>();

  async function storeText(key: string, text: string | null) {
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    confirmedTextByKey.set(key, text);
  }

  /**
   * On iOS, AsyncStorage keeps a rejected value in memory and flushes it with the next write of any
   * key. Storing the previous text replaces that value, even if this write is rejected too.
   */
  async function rollBackKey(key: string) {
    const isPreviousTextKnown = confirmedTextByKey.has(key) || !keysWithRejectedRead.has(key);
    if (isPreviousTextKnown) {
      await Promise.allSettled([storeText(key, confirmedTextByKey.get(key) ?? null)]);
    }
  }

  return {
    async readRecord(key, schema) {
      try {
        const text = await storage.getItem(key);
        confirmedTextByKey.set(key, text);
        return text === null ? { value: null, error: null } : parseRecord(text, schema);
      } catch {
        keysWithRejectedRead.add(key);
        return { value: null, error: "rejected" };
      }
    },
    async writeRecord(key, value) {
      try {
        await storeText(key, JSON.stringify(value));
      } catch (error) {
        await rollBackKey(key);
        throw error;
      }
    },
    removeRecord: (key) => storeText(key, null),
  };
}
