/** From the top. A module may import from its own layer and from the layers below it. */
const LAYERS = [
  ["__tests__/", "e2e/", "benchmarks/", "scripts/"],
  ["dev/"],
  ["index.ts", "device/"],
  ["AppRoot.tsx", "app/"],
  ["components/"],
  ["hooks/"],
  ["store/"],
  ["sources/", "storage/"],
  ["domain/"],
  ["constants/", "i18n/", "utils/"],
  ["types/"],
];

function createPathPattern(paths) {
  return `^(${paths.join("|")})`;
}

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: "no-import-from-higher-layer",
  severity: "error",
  from: { path: createPathPattern(layer) },
  to: { path: createPathPattern(LAYERS.slice(0, index + 1).flat()) },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: "no-import-cycle", severity: "error", from: {}, to: { circular: true } },
    {
      name: "no-framework-in-domain",
      severity: "error",
      from: { path: "^domain/" },
      to: { path: "^node_modules/(react|expo|zustand|@shopify)" },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(dev/)?(dist|\\.expo)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
  },
};
