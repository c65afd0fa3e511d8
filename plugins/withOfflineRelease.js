const { join } = require("node:path");
const { withDangerousMod, XML } = require("expo/config-plugins");

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": [
      { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
    ],
  },
};

/**
 * Removes the INTERNET permission from Android release builds. `android.blockedPermissions` would
 * also remove it from debug builds, which load their bundle from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);
};
