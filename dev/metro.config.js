require("../scripts/polyfillNode20");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.dirname(import.meta.dirname)];
config.resolver.assetExts.push("wasm");

module.exports = config;
