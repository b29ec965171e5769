module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // As with Metro's inline requires, a test loads only the screens and components that it renders.
      test: ['./src/navigation/screens.ts', './dev/fakes/*.tsx'],
      env: {
        test: {
          presets: [
            [
              'module:@react-native/babel-preset',
              { lazyImportExportTransform: () => true },
            ],
          ],
        },
      },
    },
  ],
};
