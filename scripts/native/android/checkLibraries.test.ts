import { checkLibraries } from './checkLibraries';

const LIBRARY = {
  name: 'example',
  isAutolinked: true,
  buildScript: 'android { namespace "com.example" }',
  manifest: '<uses-permission android:name="android.permission.INTERNET" />',
};

it('accepts a library whose permissions the app declares', () => {
  expect(checkLibraries([LIBRARY])).toEqual([]);
});

it.each([
  ['not autolinked', { isAutolinked: false }],
  ['no namespace', { buildScript: 'android {}' }],
  ['jcenter()', { buildScript: `${LIBRARY.buildScript} jcenter()` }],
  ['READ_SMS', { manifest: LIBRARY.manifest.replace('INTERNET', 'READ_SMS') }],
])('reports "%s"', (expectedText, fault) => {
  expect(checkLibraries([{ ...LIBRARY, ...fault }])).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
