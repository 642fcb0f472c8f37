module.exports = {
  content: { relative: true, files: ['./app/**/*.{js,jsx}', './components/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
};
