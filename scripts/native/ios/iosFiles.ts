import { readProjectFiles } from '../projectFiles';

export const APP_DIRECTORY = 'ios/Backbearing';
export const WIDGET_DIRECTORY = 'ios/BackbearingWidgets';

const INPUT_PATHS = [
  'assets/fonts',
  'assets/sounds',
  'ios',
  'package.json',
  'src/domain/widgets/WidgetSnapshot.ts',
  'src/platform/specs',
];

export function readIosFiles(): Map<string, string> {
  return readProjectFiles(INPUT_PATHS);
}
