module.exports = {
  input: require.resolve('./style/global.css'),
  configPath: require.resolve('./tailwind.config.cjs'),
  // NativeWind's default of 14 would draw every size 12.5% smaller than designed.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
