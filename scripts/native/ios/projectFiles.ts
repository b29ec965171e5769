import { readdirSync, readFileSync, statSync } from 'node:fs';

/** File contents by repository path. A binary file has empty contents. */
export type ProjectFiles = ReadonlyMap<string, string>;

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
const IGNORED_NAME = /^(\..*|Pods|build|DerivedData|xcuserdata)$/;
const BINARY_EXTENSION = /\.(png|ttf|wav)$/;

function listFilePaths(path: string): string[] {
  if (!statSync(path).isDirectory()) {
    return [path];
  }
  return readdirSync(path)
    .filter((name) => !IGNORED_NAME.test(name))
    .flatMap((name) => listFilePaths(`${path}/${name}`));
}

export function readProjectFiles(): Map<string, string> {
  return new Map(
    INPUT_PATHS.flatMap(listFilePaths).map((path) => [
      path,
      BINARY_EXTENSION.test(path) ? '' : readFileSync(path, 'utf8'),
    ]),
  );
}

export function getText(files: ProjectFiles, path: string): string {
  const text = files.get(path);
  if (text === undefined) {
    throw new Error(`The iOS checks require ${path}, which does not exist`);
  }
  return text;
}

export function findPaths(files: ProjectFiles, pattern: RegExp): string[] {
  return [...files.keys()].filter((path) => pattern.test(path));
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
