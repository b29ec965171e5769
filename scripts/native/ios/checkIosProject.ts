import { checkAssetCatalog } from './checkAssetCatalog';
import { checkProjectReferences } from './checkProjectReferences';
import { checkPropertyLists } from './checkPropertyLists';
import { checkTargets } from './checkTargets';
import { checkTurboModules } from './checkTurboModules';
import { checkWidgets } from './checkWidgets';
import { readIosFiles } from './iosFiles';

const CHECKS = [
  checkAssetCatalog,
  checkProjectReferences,
  checkPropertyLists,
  checkTargets,
  checkTurboModules,
  checkWidgets,
];

/** Returns the problems found. `checkSwiftSyntax` is separate because it needs a parser. */
export function checkIosProject(): string[] {
  const files = readIosFiles();
  return CHECKS.flatMap((check) => check(files));
}
