import {
  findPaths,
  getText,
  readProjectFiles,
  type ProjectFiles,
} from '../projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
export const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
export const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/backbearing`;

const INPUT_DIRECTORIES = [
  MAIN_DIRECTORY,
  'src/domain/widgets',
  'src/platform/specs',
];

export function readAndroidFiles(): Map<string, string> {
  return readProjectFiles(INPUT_DIRECTORIES);
}

/** Returns each Kotlin file's path and its code, without comments. */
export function listKotlinSources(files: ProjectFiles): [string, string][] {
  return findPaths(files, /\.kt$/).map((path) => [
    path,
    getText(files, path).replace(/(?<!:)\/\/[^\n]*|\/\*.*?\*\//gs, ''),
  ]);
}
