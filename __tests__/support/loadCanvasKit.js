const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/**
 * Sets the global with which Skia's jest setup draws real pixels. CanvasKit loads inside the test
 * sandbox because it checks its arguments with `instanceof Array`.
 */
module.exports = async function loadCanvasKit() {
  global.CanvasKit = await initializeCanvasKit();
};
