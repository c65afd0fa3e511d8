import { z } from "zod";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createRecordStorage } from "@/storage/recordStorage";

const countSchema = z.int();
const incrementCount = (count) => (count ?? 0) + 1;

function createRecords() {
  const storage = createMemoryStorage({ count: "5" });
  return { storage, records: createRecordStorage(storage) };
}

describe("updateRecord", () => {
  test("applies concurrent updates in sequence", async () => {
    const { records } = createRecords();
    const counts = await Promise.all([
      records.updateRecord("count", countSchema, incrementCount),
      records.updateRecord("count", countSchema, incrementCount),
    ]);
    expect(counts).toEqual([6, 7]);
  });

  test("writes nothing when its read is rejected", async () => {
    const { storage, records } = createRecords();
    storage.shouldReject = (operation) => operation === "get";
    await expect(records.updateRecord("count", countSchema, incrementCount)).rejects.toThrow();
    expect(storage.writtenKeys).toEqual([]);
  });

  test("rejects a value that the schema does not accept", async () => {
    const { records } = createRecords();
    await expect(records.updateRecord("count", countSchema, () => 0.5)).rejects.toThrow();
  });

  test("removes the key for null", async () => {
    const { storage, records } = createRecords();
    await records.updateRecord("count", countSchema, () => null);
    expect(storage.entries.has("count")).toBe(false);
  });
});

test("writeRecord rejects for a key whose read was rejected", async () => {
  const { storage, records } = createRecords();
  storage.shouldReject = (operation) => operation === "get";
  await records.readRecord("count", countSchema);
  await expect(records.writeRecord("count", 1)).rejects.toThrow("must be read");
});
