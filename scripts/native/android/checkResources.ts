import { THEME_COLORS, type ColorName } from '../../../src/theme/colors';
import { parseXml } from '../parseXml';
import {
  findCaptures,
  findPaths,
  getText,
  type ProjectFiles,
} from '../projectFiles';
import { listKotlinSources, RESOURCE_DIRECTORY } from './androidFiles';

/** AppCompat defines the resources with this prefix. */
const LIBRARY_RESOURCE = /\/abc_/;
const RESOURCES_NAMED_IN_TYPESCRIPT = ['drawable/ic_notification'];
const COLOR_DIRECTORIES = {
  values: THEME_COLORS.light,
  'values-night': THEME_COLORS.dark,
};

/** Returns `type/name` for each match of a pattern that captures those two parts. */
function findResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listDefinedResources(files: ProjectFiles): string[] {
  return findPaths(files, /\/res\//).flatMap((path) => {
    const text = getText(files, path);
    return path.includes('/res/values')
      ? findResources(text, /<(\w+) name="([\w.]+)"/g)
      : [
          ...findResources(path, /\/res\/([a-z]+)[^/]*\/([a-z0-9_]+)\./g),
          ...findCaptures(text, /"@\+(id\/\w+)/g),
        ];
  });
}

function checkSyntax(path: string, text: string): string[] {
  try {
    parseXml(text);
  } catch (error) {
    return [`${path}: invalid XML: ${String(error)}`];
  }
  return findCaptures(text, /<string name="(\w+)">[^<]*(?<!\\)'/g).map(
    (name) => `${path}: string ${name} has an unescaped apostrophe`,
  );
}

function checkColors(files: ProjectFiles): string[] {
  return Object.entries(COLOR_DIRECTORIES).flatMap(([directory, colors]) => {
    const path = `${RESOURCE_DIRECTORY}/${directory}/colors.xml`;
    const matches = getText(files, path).matchAll(/name="(\w+)">(#\w+)/g);
    return [...matches].flatMap(([, name = '', value]) => {
      const token = name.replace(/_\w/g, (pair) => pair.slice(1).toUpperCase());
      const expected = colors[token as ColorName];
      return value === expected ? [] : [`${path}: ${name} must be ${expected}`];
    });
  });
}

export function checkResources(files: ProjectFiles): string[] {
  const definedResources = new Set(listDefinedResources(files));
  const checkReferences = (path: string, references: string[]) =>
    [...new Set(references)]
      .filter(
        (name) => !definedResources.has(name) && !LIBRARY_RESOURCE.test(name),
      )
      .map((name) => `${path}: resource ${name} is not defined`);

  return [
    ...findPaths(files, /\.xml$/).flatMap((path) => {
      const text = getText(files, path);
      return [
        ...checkSyntax(path, text),
        ...checkReferences(path, findCaptures(text, /[">]@(\w+\/[\w.]+)/g)),
      ];
    }),
    ...listKotlinSources(files).flatMap(([path, code]) =>
      checkReferences(path, findResources(code, /(?<![\w.])R\.(\w+)\.(\w+)/g)),
    ),
    ...checkReferences(RESOURCE_DIRECTORY, RESOURCES_NAMED_IN_TYPESCRIPT),
    ...checkColors(files),
  ];
}
