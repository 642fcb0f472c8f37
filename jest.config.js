const PLATFORMS = ['android', 'ios'];

// These packages are published as ES modules, JSX or TypeScript, which Jest cannot run as they are.
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'p-map',
  'p-timeout',
  'standard-navigation',
];

export default {
  // Most of the time goes to compiling each platform's libraries, which more workers would repeat.
  maxWorkers: PLATFORMS.length,
  testTimeout: 120_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setUp.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  })),
};
