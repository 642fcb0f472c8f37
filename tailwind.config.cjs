module.exports = {
  content: [`${__dirname}/{app,components,style}/**/*.{js,jsx}`],
  presets: [require('nativewind/preset')],
  // NativeWind lets the theme setting override the system scheme only in this mode.
  darkMode: 'class',
  // React Native components need no CSS reset, and Tailwind's overrides placeholderTextColor.
  corePlugins: { preflight: false },
  theme: {
    // style/theme.js holds the values.
    colors: {
      page: 'var(--page)',
      panel: 'var(--panel)',
      tile: 'var(--tile)',
      outline: 'var(--outline)',
      divider: 'var(--divider)',
      ink: 'var(--ink)',
      soft: 'var(--soft)',
      inverse: 'var(--inverse)',
      accent: 'var(--accent)',
      tint: 'var(--tint)',
      danger: 'var(--danger)',
      'danger-tint': 'var(--dangerTint)',
      black: '#000000',
      white: '#FFFFFF',
      transparent: 'transparent',
    },
    fontFamily: {
      inter: ['Inter_400Regular', 'sans-serif'],
      'inter-medium': ['Inter_500Medium', 'sans-serif'],
      'inter-semibold': ['Inter_600SemiBold', 'sans-serif'],
      'inter-bold': ['Inter_700Bold', 'sans-serif'],
    },
    fontSize: {
      10: ['10px', '14px'],
      12: ['12px', '17px'],
      14: ['14px', '20px'],
      16: ['16px', '22px'],
      18: ['18px', '25px'],
      20: ['20px', '28px'],
      22: ['22px', '30px'],
      32: ['32px', '42px'],
    },
  },
};
