import { readdirSync, readFileSync } from 'node:fs';
import { findPaths, getText, type ProjectFiles } from '../ios/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
export const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
export const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/backbearing`;

const INPUT_DIRECTORIES = [MAIN_DIRECTORY, 'src/domain/widgets', 'src/platform/specs'];

export function readAndroidFiles(): Map<string, string> {
  const paths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  ).filter((path) => /\.(kt|png|ts|xml)$/.test(path));
  return new Map(
    paths.map((path) => [path, path.endsWith('.png') ? '' : readFileSync(path, 'utf8')]),
  );
}

/** Returns each Kotlin file's path and its code, without comments. */
export function listKotlinSources(files: ProjectFiles): [string, string][] {
  return findPaths(files, /\.kt$/).map((path) => [
    path,
    getText(files, path).replace(/(?<!:)\/\/[^\n]*|\/\*.*?\*\//gs, ''),
  ]);
}
