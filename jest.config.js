const expoPreset = require("jest-expo/jest-preset");

const UNTRANSPILED_PACKAGES = [
  "@gluestack-ui",
  "@expo",
  "@react-native",
  "@shopify/react-native-skia",
  "expo",
  "react-native",
  "standard-navigation",
];

module.exports = {
  // The first rendered test of a worker transforms the whole app when the cache is cold.
  testTimeout: 300_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      transform: expoPreset.transform,
      transformIgnorePatterns: ["/node_modules/(?!expo)"],
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    },
    {
      displayName: "rendered",
      preset: "jest-expo",
      testMatch: ["<rootDir>/__tests__/**/*.test.tsx"],
      resolver: "react-native-reanimated/jest/resolver.js",
      setupFiles: [
        "<rootDir>/__tests__/support/loadCanvasKit.js",
        "react-native-gesture-handler/jestSetup.js",
        "@shopify/react-native-skia/jestSetup.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setupRendered.js"],
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    },
  ],
};
