const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  // uuid ships only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|'),
  ),
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/tests/integration/**/*.test.js',
      '<rootDir>/tests/unit/services/*.test.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/utils/setupPlatform.js'],
  };
}

module.exports = {
  // The first test of a cold run also waits for Babel to transform React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/unit/**/*.test.js'],
      testPathIgnorePatterns: ['/services/\\w+\\.test\\.js$'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
