require("./scripts/polyfillNode20");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = getDefaultConfig(import.meta.dirname);
