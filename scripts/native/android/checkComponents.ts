import { resolveDeepLink } from '../../../src/navigation/deepLinks';
import { findCaptures, getText, type ProjectFiles } from '../projectFiles';
import {
  listKotlinSources,
  MANIFEST_PATH,
  SOURCE_DIRECTORY,
} from './androidFiles';

const SNAPSHOT_PATH = 'src/domain/widgets/WidgetSnapshot.ts';
const RECEIVER_CLASS =
  /^class \w+ : (AppWidgetProvider|BroadcastReceiver|SnapshotWidget)\(/m;

function checkDeclarations(files: ProjectFiles): string[] {
  const declaredPaths = findCaptures(
    getText(files, MANIFEST_PATH),
    /android:name="(\.[\w.]+)"/g,
  ).map((name) => `${SOURCE_DIRECTORY}${name.replaceAll('.', '/')}.kt`);
  return [
    ...declaredPaths
      .filter((path) => !files.has(path))
      .map((path) => `${MANIFEST_PATH}: ${path} does not exist`),
    ...listKotlinSources(files)
      .filter(
        ([path, code]) =>
          RECEIVER_CLASS.test(code) && !declaredPaths.includes(path),
      )
      .map(([path]) => `${path}: the receiver is not in the manifest`),
  ];
}

function checkWidgetConstants(files: ProjectFiles): string[] {
  const snapshotKeys = findCaptures(getText(files, SNAPSHOT_PATH), /(\w+):/g);
  return listKotlinSources(files).flatMap(([path, code]) => [
    ...findCaptures(code, /"(backbearing:\/\/.*?)"/g)
      .filter((url) => resolveDeepLink(url) === null)
      .map((url) => `${path}: ${url} is not in DEEP_LINKS`),
    ...findCaptures(code, /(?:section\.get\w+|SnapshotWidget)\("(\w+)"/g)
      .filter((key) => !snapshotKeys.includes(key))
      .map((key) => `${path}: ${key} is not a key of WidgetSnapshot`),
  ]);
}

/** Finds the faults of receivers and widgets that compile and then fail on the phone. */
export function checkComponents(files: ProjectFiles): string[] {
  return [...checkDeclarations(files), ...checkWidgetConstants(files)];
}
