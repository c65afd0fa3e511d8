import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createCsvSharing } from "@/device/csvSharing";

/** Like the native classes, `create` throws for an existing path and `delete` for a missing one. */
class Directory {
  constructor(parent, name) {
    this.uri = path.join(parent.uri, name);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  create() {
    fs.mkdirSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

class File extends Directory {
  create() {
    fs.writeFileSync(this.uri, "", { flag: "wx" });
  }
  write(text) {
    return fs.promises.writeFile(this.uri, text);
  }
}

let cacheDirectory: string;

beforeEach(() => {
  cacheDirectory = fs.mkdtempSync(path.join(tmpdir(), "kitglass-cache-"));
});
afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

function createSharing(shareAsync = jest.fn()) {
  return createCsvSharing({
    Directory,
    File,
    Paths: { cache: { uri: cacheDirectory } },
    shareAsync,
  });
}

function listCachedFiles() {
  return fs
    .readdirSync(cacheDirectory, { recursive: true })
    .filter((name) => name.endsWith(".csv"));
}

test("the share sheet opens after the file is written", async () => {
  const sharedTexts = [];
  const sharing = createSharing((uri) => sharedTexts.push(fs.readFileSync(uri, "utf8")));
  await sharing.shareCsvFile("flights.csv", "a,b");
  expect(sharedTexts).toEqual(["a,b"]);
});

test.each(["first.csv", "second.csv"])("a further export to %s replaces the file", async (name) => {
  const sharing = createSharing();
  await sharing.shareCsvFile("first.csv", "a");
  await sharing.shareCsvFile(name, "b");
  expect(listCachedFiles()).toEqual([path.join("exports", name)]);
});

test("a failure of the share sheet rejects", async () => {
  const sharing = createSharing(() => Promise.reject(new Error("Injected failure")));
  await expect(sharing.shareCsvFile("flights.csv", "a")).rejects.toThrow("Injected failure");
});

test("removeCsvFile deletes the exported file", async () => {
  const sharing = createSharing();
  await sharing.shareCsvFile("flights.csv", "a");
  sharing.removeCsvFile();
  expect(listCachedFiles()).toEqual([]);
});

test("removeCsvFile succeeds before the first export", () => {
  expect(createSharing().removeCsvFile).not.toThrow();
});
