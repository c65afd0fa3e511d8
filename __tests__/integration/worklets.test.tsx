import { readdirSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORIES = ["components", "domain", "utils"];

function findExportedWorklets() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith(".ts"))
      .flatMap((fileName) => Object.values(require(path.resolve(directory, fileName))))
      .filter((value) => value?.__workletHash !== undefined)
  );
}

function isSkiaObject(value) {
  return value === global.SkiaApi || value.__typename__ !== undefined;
}

/** Returns the path of each value reachable from `value` that the UI runtime could not use. */
function findUnusableCaptures(value, capturePath) {
  if (typeof value === "function" && value.__workletHash === undefined) {
    return [capturePath];
  }
  const children = typeof value === "function" ? value.__closure : value;
  if (typeof children !== "object" || children === null || isSkiaObject(children)) {
    return value === undefined ? [capturePath] : [];
  }
  return Object.entries(children).flatMap(([name, child]) =>
    findUnusableCaptures(child, `${capturePath} > ${child?.name ?? name}`)
  );
}

// A browser runs worklets as ordinary functions, so only this test reveals a missing directive.
test("every function that a worklet captures is itself a worklet", () => {
  const worklets = findExportedWorklets();

  expect(worklets.map(({ name }) => name)).toContain("drawFlightDisplay");
  expect(worklets.flatMap((worklet) => findUnusableCaptures(worklet, worklet.name))).toEqual([]);
});
