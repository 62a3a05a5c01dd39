const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/native'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/tests/native/support/libraries.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
  transform: { '\\.html$': '<rootDir>/tests/native/support/assetPath.js', '\\.mjs$': 'babel-jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@noble|exifr|supercluster|kdbush))',
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

module.exports = {
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
};
