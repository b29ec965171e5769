import { replaceProjectText } from '../../../test/support/editIosProject';
import { checkPropertyLists } from './checkPropertyLists';
import { readIosFiles } from './iosFiles';

const INFO_PATH = 'ios/Backbearing/Info.plist';
const ENTITLEMENTS_PATH =
  'ios/BackbearingWidgets/BackbearingWidgets.entitlements';

it.each([
  ['malformed XML', INFO_PATH, '</array>', '', 'invalid syntax'],
  [
    'a missing background mode',
    INFO_PATH,
    '<string>location</string>',
    '',
    'UIBackgroundModes: must include location',
  ],
  [
    'an empty usage description',
    INFO_PATH,
    /Backbearing reads the barometer[^<]*/,
    '',
    'NSMotionUsageDescription',
  ],
  [
    'a different URL scheme',
    INFO_PATH,
    '>backbearing<',
    '>other<',
    'must include backbearing',
  ],
  [
    'a missing scene manifest',
    INFO_PATH,
    'UIApplicationSceneManifest',
    'Other',
    'UIApplicationSceneManifest',
  ],
  [
    'a different App Group',
    ENTITLEMENTS_PATH,
    'APP_GROUP_IDENTIFIER',
    'OTHER',
    'application-groups: must include',
  ],
  [
    'files that are unreadable while locked',
    ENTITLEMENTS_PATH,
    '<dict>',
    '<dict><key>com.apple.developer.default-data-protection</key><string>NSFileProtectionComplete</string>',
    'default-data-protection',
  ],
  [
    'declared tracking',
    'ios/Backbearing/PrivacyInfo.xcprivacy',
    '<false/>',
    '<true/>',
    'NSPrivacyTracking',
  ],
])('reports %s', (_fault, path, pattern, replacement, expectedText) => {
  const files = replaceProjectText(path, pattern, replacement);

  expect(checkPropertyLists(files)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it('reports a font that is not registered', () => {
  const files = readIosFiles().set('assets/fonts/Extra.ttf', '');

  expect(checkPropertyLists(files)).toContain(
    `${INFO_PATH}: UIAppFonts: must include Extra.ttf`,
  );
});
