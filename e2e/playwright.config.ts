import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "@/e2e/chromium";

const EXPORT_URL = "http://127.0.0.1:8123";
/** Set PREVIEW_URL to test a running `npm run dev` instead of a new export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    hasTouch: true,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "phone", testDir: "flows", use: { viewport: { width: 852, height: 393 } } },
    { name: "tablet", testDir: "flows", use: { viewport: { width: 1180, height: 820 } } },
    { name: "screenshots", testDir: "screenshots" },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command:
          "npm run export:preview && sirv dev/dist --single --quiet --host 127.0.0.1 --port 8123",
        cwd: "..",
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
