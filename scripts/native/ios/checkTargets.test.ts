import { replaceProjectText } from '../../../test/support/editIosProject';
import { checkTargets } from './checkTargets';
import { readIosFiles } from './iosFiles';
import { PROJECT_PATH } from './parseXcodeProject';

it.each([
  ['ios/Backbearing/Modules/Extra.mm', ['Backbearing']],
  ['ios/BackbearingWidgets/Extra.swift', ['BackbearingWidgets']],
  ['ios/Shared/Extra.swift', ['Backbearing', 'BackbearingWidgets']],
  ['assets/sounds/extra.wav', ['Backbearing']],
])('reports that %s is missing from %j', (path, targetNames) => {
  const files = readIosFiles().set(path, '');

  expect(checkTargets(files)).toEqual(
    targetNames.map((name) =>
      expect.stringContaining(`of ${name} lacks ${path}`),
    ),
  );
});

it.each([
  [
    'a source in the wrong target',
    'path = SosWidget.swift;',
    'path = ../Backbearing/AppDelegate.swift;',
    'BackbearingWidgets must not contain ios/Backbearing/AppDelegate.swift',
  ],
  [
    'a duplicate resource',
    /\w+ \/\* sos\.wav in Resources \*\/,/,
    '$& $&',
    'contains assets/sounds/sos.wav twice',
  ],
  [
    'an extension that is not embedded',
    /\w+ \/\* BackbearingWidgets\.appex in [\w ]+\*\/,/,
    '',
    'must depend on and embed BackbearingWidgets',
  ],
  [
    'an extension that is not a dependency',
    /\w+ \/\* PBXTargetDependency \*\/,/,
    '',
    'must depend on and embed BackbearingWidgets',
  ],
  [
    'a missing build script',
    'bundle-models.sh',
    'other.sh',
    'no build phase that runs bundle-models.sh',
  ],
])('reports %s', (_fault, pattern, replacement, expectedText) => {
  const files = replaceProjectText(PROJECT_PATH, pattern, replacement);

  expect(checkTargets(files)).toContainEqual(
    expect.stringContaining(expectedText),
  );
});
