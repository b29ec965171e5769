import { readAndroidFiles } from './androidFiles';
import { checkComponents } from './checkComponents';
import { checkResources } from './checkResources';
import { checkTurboModules } from './checkTurboModules';

const CHECKS = [checkComponents, checkResources, checkTurboModules];

/** Returns the problems found by the checks that start no other program. */
export function checkAndroidProject(files = readAndroidFiles()): string[] {
  return CHECKS.flatMap((check) => check(files));
}
