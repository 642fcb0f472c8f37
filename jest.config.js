const PLATFORMS = ['android', 'ios'];

export default {
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}'],
  })),
};
