// The default scenario is in Tennessee. Worker processes inherit the zone.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test', 'scripts'].map((name) => `<rootDir>/${name}`),
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/reference/'],
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/silenceErrorLog.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@litertjs|@notifee|@rnmapbox|mobx))',
  ],
  // The first test of a cold run includes the Babel transform of the app.
  testTimeout: 180_000,
};
