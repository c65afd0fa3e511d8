import type { ZodType } from "zod";
import type { RecordStorage } from "@/storage/recordStorage";
import { createTaskQueue } from "@/storage/taskQueue";

interface RecordWriterOptions<Value> {
  records: RecordStorage;
  key: string;
  schema: ZodType<Value>;
  /** Returns the current value in memory. Null removes the key. */
  getValue: () => Value | null;
  /**
   * Called before `getValue` when a key whose read was rejected has been read successfully, so that
   * the owner can merge `storedValue` into memory. It is null for an absent or corrupt record.
   */
  onLateRead: (storedValue: Value | null) => void;
  /** Called when the write was rejected, or skipped because the key is still unread. */
  onFailure: () => void;
}

/**
 * Returns the write function of a value that changes in memory first. Calls made during a write
 * share one further write of the latest value. The returned promise never rejects.
 */
export function createRecordWriter<Value>({
  records,
  key,
  schema,
  getValue,
  onLateRead,
  onFailure,
}: RecordWriterOptions<Value>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let pendingWrite: Promise<void> | null = null;

  async function writeLatestValue() {
    if (records.isUnread(key)) {
      const { value, error } = await records.readRecord(key, schema);
      if (error !== "rejected") {
        onLateRead(value);
      }
    }
    await records.writeRecord(key, getValue());
  }

  return () => {
    pendingWrite ??= enqueueTask(() => {
      pendingWrite = null;
      return writeLatestValue().catch(() => onFailure());
    });
    return pendingWrite;
  };
}
