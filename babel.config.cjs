module.exports = {
  presets: [
    // Zustand's ES module build reads import.meta, which a Metro bundle cannot evaluate.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
