import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import appJson from "@/app.json";
import { PALETTES } from "@/constants/palettes";

function introspectNativeProjects() {
  const commandArguments = [
    require.resolve("expo/bin/cli"),
    "config",
    "--type",
    "introspect",
    "--json",
  ];
  const output = execFileSync(process.execPath, commandArguments, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectNativeProjects();

test("every configured image exists", () => {
  const imagePaths = JSON.stringify(appJson).match(/\.\/assets\/[^"]+/g);

  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});

describe("Info.plist", () => {
  test("starts full screen in either landscape direction", () => {
    expect(ios.infoPlist).toMatchObject({
      UIRequiresFullScreen: true,
      UIStatusBarHidden: true,
      EXDefaultScreenOrientationMask: "UIInterfaceOrientationMaskLandscape",
      UISupportedInterfaceOrientations: [
        "UIInterfaceOrientationLandscapeLeft",
        "UIInterfaceOrientationLandscapeRight",
      ],
    });
  });

  test("describes motion and when-in-use location, and no other permission", () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription")
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining("groundspeed"),
      NSMotionUsageDescription: expect.stringContaining("pitch"),
    });
  });

  test("has no background mode", () => {
    expect(ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
  });
});

describe("AndroidManifest.xml", () => {
  const { manifest } = android.manifest;

  function listPermissions(mergeRule) {
    return manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === mergeRule)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  test("requests location, fast sensors, audio output, vibration and, for Metro, INTERNET", () => {
    expect(listPermissions()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
  });

  test("blocks the unused permissions that libraries add", () => {
    expect(listPermissions("remove")).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("declares no service, so nothing plays or records in the background", () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test("disables cloud backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

test.each(["activityBackground", "splashscreen_background"])(
  "the Android colour %s is that of the dark screen",
  (name) => {
    expect(android.colors.resources.color).toContainEqual({ $: { name }, _: PALETTES.dark.screen });
  }
);

test("over-the-air updates are off on both platforms", () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(android.manifest.manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
  });
});
