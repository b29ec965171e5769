import {
  removeProjectFiles,
  replaceProjectText,
} from '../../../test/support/editIosProject';
import { checkTurboModules } from './checkTurboModules';

const SPEC_PATH = 'src/platform/specs/NativeTorch.ts';
const MODULE_PATH = 'ios/Backbearing/Modules/RCTNativeTorch.mm';

it.each([
  [
    'a spec method with no implementation',
    SPEC_PATH,
    'isAvailable()',
    'getLevel(): number; isAvailable()',
    '- (NSNumber *)getLevel {',
  ],
  [
    'a parameter of the wrong type',
    MODULE_PATH,
    '(BOOL)isEnabled',
    '(double)isEnabled',
    'setEnabled:(BOOL)isEnabled',
  ],
  [
    'a method that is commented out',
    MODULE_PATH,
    '- (void)isAvailable',
    '// - (void)isAvailable',
    '- (void)isAvailable:',
  ],
  [
    'the JSI class of another module',
    MODULE_PATH,
    'NativeTorchSpecJSI',
    'NativeAlarmSpecJSI',
    'NativeTorchSpecJSI',
  ],
  [
    'a wrong module name',
    MODULE_PATH,
    '@"NativeTorch"',
    '@"Torch"',
    'moduleName',
  ],
  [
    'a module that is not registered',
    'package.json',
    '"NativeTorch":',
    '"Other":',
    'modulesProvider.NativeTorch',
  ],
])('reports %s', (_fault, path, pattern, replacement, expectedText) => {
  const files = replaceProjectText(path, pattern, replacement);

  expect(checkTurboModules(files)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it('reports a spec with no source file', () => {
  const files = removeProjectFiles(/RCTNativeTorch/);

  expect(checkTurboModules(files)).toEqual([
    `${SPEC_PATH}: ${MODULE_PATH} does not exist`,
  ]);
});

it('ignores an Android-only spec', () => {
  const files = replaceProjectText(SPEC_PATH, 'getEnforcing', 'get');
  files.delete(MODULE_PATH);

  expect(checkTurboModules(files)).toEqual([]);
});
