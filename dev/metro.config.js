const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /[\\/]\.(venv|cache|data|mypy_cache)[\\/]/,
];

module.exports = config;
