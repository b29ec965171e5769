// The default scenario is in Tennessee. Worker processes inherit the zone.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test', 'scripts'].map((name) => `<rootDir>/${name}`),
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/reference/'],
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/checkWorkletClosures.ts',
    '<rootDir>/test/setup/silenceErrorLog.ts',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@litertjs|@notifee|@rnmapbox|mobx))',
  ],
  // Jest's sandbox makes each lookup of a global a slow native call.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Symbol'],
  // The default leaves one core free, which is half of a two-core machine.
  maxWorkers: '100%',
  // Each screen test file retains memory, so a long-lived worker would exhaust its heap.
  workerIdleMemoryLimit: '1GB',
  // The first test of a cold run includes the Babel transform of the app.
  testTimeout: 180_000,
};
