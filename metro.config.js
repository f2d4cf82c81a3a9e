const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {readSettings} = require('./scripts/readSettings');

const config = getDefaultConfig(__dirname);

// Settings are compiled in, so code cached under other settings must not be reused.
config.cacheVersion = JSON.stringify(readSettings());

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
