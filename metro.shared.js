const { getDefaultConfig } = require('expo/metro-config');

/** The configuration that the phone entry and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires defer modules such as zod and the chart until a screen uses them.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
