import { readdirSync, readFileSync, statSync } from 'node:fs';

/** File contents by repository path. A binary file has empty contents. */
export type ProjectFiles = ReadonlyMap<string, string>;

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

export function readProjectFiles(inputPaths: string[]): Map<string, string> {
  return new Map(
    inputPaths
      .flatMap(listFilePaths)
      .map((path) => [
        path,
        BINARY_EXTENSION.test(path) ? '' : readFileSync(path, 'utf8'),
      ]),
  );
}

export function getText(files: ProjectFiles, path: string): string {
  const text = files.get(path);
  if (text === undefined) {
    throw new Error(`The native checks require ${path}, which does not exist`);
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
