const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ["web"],
  web: { bundler: "metro", output: "single" },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
