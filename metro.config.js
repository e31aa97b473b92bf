const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. Expo's default import transform adds a getter for every export, which enlarges the
// Hermes bytecode, and without inline requires every screen and library is evaluated at startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
