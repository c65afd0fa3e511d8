import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { compileModsAsync, XML } from "expo/config-plugins";
import withOfflineRelease from "@/plugins/withOfflineRelease";

const projectRoot = mkdtempSync(join(tmpdir(), "kitglass-"));
const sourceDirectory = join(projectRoot, "android/app/src");

beforeAll(() =>
  compileModsAsync(withOfflineRelease({ name: "KitGlass", slug: "kitglass" }), {
    projectRoot,
    platforms: ["android"],
  })
);
afterAll(() => rmSync(projectRoot, { recursive: true }));

test("removes INTERNET in the release manifest", async () => {
  const path = join(sourceDirectory, "release/AndroidManifest.xml");

  const { manifest } = await XML.readXMLAsync({ path });

  expect(manifest["uses-permission"]).toEqual([
    { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
  ]);
});

test("writes to no other source set", () => {
  expect(readdirSync(sourceDirectory)).toEqual(["release"]);
});
