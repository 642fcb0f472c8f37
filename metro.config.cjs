const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './style/global.css',
  configPath: './tailwind.config.cjs',
  // NativeWind's default of 14 would draw every size 12.5% smaller than designed.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
