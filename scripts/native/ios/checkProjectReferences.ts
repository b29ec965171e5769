import {
  findCaptures,
  findPaths,
  getText,
  type ProjectFiles,
} from '../projectFiles';
import {
  parseXcodeProject,
  PROJECT_PATH,
  resolvePath,
  type XcodeObjects,
} from './parseXcodeProject';

const OBJECT_ID = /\b([0-9A-F]{24})\b/g;
const PATH_SETTINGS = ['CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE'];
const REPOSITORY_SOURCE_TREES = ['<group>', 'SOURCE_ROOT'];

function listReferencedPaths(objects: XcodeObjects): string[] {
  return Object.entries(objects).flatMap(
    ([id, { isa, sourceTree = '', buildSettings = {} }]) => {
      if (isa === 'PBXFileReference') {
        return REPOSITORY_SOURCE_TREES.includes(sourceTree)
          ? [resolvePath(objects, id)]
          : [];
      }
      return PATH_SETTINGS.filter((name) => name in buildSettings).map(
        (name) => `ios/${buildSettings[name]}`,
      );
    },
  );
}

function checkPaths(files: ProjectFiles, objects: XcodeObjects): string[] {
  return [...new Set(listReferencedPaths(objects))]
    .filter((path) => !path.startsWith('ios/Pods/'))
    .filter((path) => !files.has(path) && !files.has(`${path}/Contents.json`))
    .map((path) => `${PROJECT_PATH}: ${path} does not exist`);
}

function checkObjectIds(files: ProjectFiles, objects: XcodeObjects): string[] {
  return findPaths(files, /\.(pbxproj|xcscheme)$/).flatMap((path) =>
    [...new Set(findCaptures(getText(files, path), OBJECT_ID))]
      .filter((id) => !(id in objects))
      .map((id) => `${path}: object ${id} is not defined`),
  );
}

/** Finds references to files and project objects that do not exist. */
export function checkProjectReferences(files: ProjectFiles): string[] {
  const objects = parseXcodeProject(getText(files, PROJECT_PATH));
  return [...checkObjectIds(files, objects), ...checkPaths(files, objects)];
}
