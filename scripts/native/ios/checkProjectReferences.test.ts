import {
  removeProjectFiles,
  replaceProjectText,
} from '../../../test/support/editIosProject';
import { checkProjectReferences } from './checkProjectReferences';
import { PROJECT_PATH } from './parseXcodeProject';

const SCHEME_PATH =
  'ios/Backbearing.xcodeproj/xcshareddata/xcschemes/Backbearing.xcscheme';
const UNDEFINED_ID = 'A'.repeat(24);

it('reports a reference to a deleted file', () => {
  const files = removeProjectFiles(/alarm\.wav$/);

  expect(checkProjectReferences(files)).toEqual([
    `${PROJECT_PATH}: assets/sounds/alarm.wav does not exist`,
  ]);
});

it('reports a build setting that names no file', () => {
  const files = replaceProjectText(
    PROJECT_PATH,
    'INFOPLIST_FILE = Backbearing/',
    'INFOPLIST_FILE = Other/',
  );

  expect(checkProjectReferences(files)).toEqual([
    `${PROJECT_PATH}: ios/Other/Info.plist does not exist`,
  ]);
});

it.each([
  [PROJECT_PATH, /(?<=fileRef = )\w+/],
  [SCHEME_PATH, /(?<=BlueprintIdentifier = ")\w+/],
])('reports an undefined object id in %s', (path, pattern) => {
  const files = replaceProjectText(path, pattern, UNDEFINED_ID);

  expect(checkProjectReferences(files)).toEqual([
    `${path}: object ${UNDEFINED_ID} is not defined`,
  ]);
});
