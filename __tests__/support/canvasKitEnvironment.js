const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { testEnvironment } = require("jest-expo/jest-preset");

const NativeEnvironment = require(testEnvironment);

/** Adds the `CanvasKit` global, with which Skia's jest setup draws real pixels. */
module.exports = class CanvasKitEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
