const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');
const path = require('node:path');
const {readSettings} = require('../scripts/readSettings');

const root = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
config.cacheVersion = JSON.stringify(readSettings());

module.exports = withNativeWind(config, {
  input: path.join(root, 'global.css'),
  configPath: path.join(root, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
