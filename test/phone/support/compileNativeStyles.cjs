// Prints the style data that Metro bundles for a phone, as JSON.
const { readFileSync } = require('node:fs');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');
const { configPath, inlineRem, input } = require('../../../nativewind.config.cjs');

postcss([tailwindcss(configPath)])
  .process(readFileSync(input, 'utf8'), { from: input })
  .then(({ css }) => cssToReactNativeRuntime(css, { inlineRem }))
  .then((styleData) => process.stdout.write(JSON.stringify(styleData)));
