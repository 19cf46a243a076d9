const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
// A write in these directories would otherwise trigger a refresh of the open app.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.venv|\.data|screenshots|test-results)([\\/]|$)/,
];

module.exports = config;
