import { findPaths, getText, type ProjectFiles } from '../projectFiles';
import {
  getObjects,
  parseXcodeProject,
  PROJECT_PATH,
  resolvePath,
  type XcodeObject,
  type XcodeObjects,
} from './parseXcodeProject';

const APP_TARGET = 'Backbearing';
const WIDGET_TARGET = 'BackbearingWidgets';
const APP_BUILD_SCRIPTS = ['react-native-xcode.sh', 'bundle-models.sh'];

/** A build phase must contain exactly the files that match its pattern. */
const PHASE_RULES = [
  {
    targetName: APP_TARGET,
    isa: 'PBXSourcesBuildPhase',
    pattern: /^ios\/(?!BackbearingWidgets\/).*\.(swift|mm?)$/,
  },
  {
    targetName: APP_TARGET,
    isa: 'PBXResourcesBuildPhase',
    pattern:
      /^ios\/Backbearing\/.*\.(storyboard|xcprivacy|xcassets\/.*)$|\.(ttf|wav)$/,
  },
  {
    targetName: WIDGET_TARGET,
    isa: 'PBXSourcesBuildPhase',
    pattern: /^ios\/(BackbearingWidgets|Shared)\/.*\.swift$/,
  },
  {
    targetName: WIDGET_TARGET,
    isa: 'PBXResourcesBuildPhase',
    pattern: /^ios\/BackbearingWidgets\/.*\.(xcprivacy|xcassets\/.*)$|\.ttf$/,
  },
];

function getTarget(objects: XcodeObjects, targetName: string): XcodeObject {
  const target = Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  if (target === undefined) {
    throw new Error(`${PROJECT_PATH} has no target named ${targetName}`);
  }
  return target;
}

function listPhasePaths(
  objects: XcodeObjects,
  targetName: string,
  isa: string,
): string[] {
  return getObjects(objects, getTarget(objects, targetName).buildPhases)
    .filter((phase) => phase.isa === isa)
    .flatMap((phase) => getObjects(objects, phase.files))
    .flatMap(({ fileRef }) => (fileRef ? resolvePath(objects, fileRef) : []));
}

/** An asset catalog is a member as a whole. */
function getMemberPath(filePath: string): string {
  return filePath.replace(/\.xcassets\/.*/, '.xcassets');
}

function comparePaths(
  expectedPaths: Set<string>,
  actualPaths: string[],
): string[] {
  return [
    ...[...expectedPaths]
      .filter((path) => !actualPaths.includes(path))
      .map((path) => `lacks ${path}`),
    ...actualPaths
      .filter((path) => !expectedPaths.has(path))
      .map((path) => `must not contain ${path}`),
    ...actualPaths
      .filter((path, index) => actualPaths.indexOf(path) !== index)
      .map((path) => `contains ${path} twice`),
  ];
}

function checkMembership(files: ProjectFiles, objects: XcodeObjects): string[] {
  return PHASE_RULES.flatMap(({ targetName, isa, pattern }) =>
    comparePaths(
      new Set(findPaths(files, pattern).map(getMemberPath)),
      listPhasePaths(objects, targetName, isa),
    ).map((problem) => `${isa} of ${targetName} ${problem}`),
  );
}

function checkExtensionEmbedding(objects: XcodeObjects): string[] {
  const { dependencies } = getTarget(objects, APP_TARGET);
  const isDependency = getObjects(objects, dependencies).some(
    ({ target = '' }) => objects[target]?.name === WIDGET_TARGET,
  );
  const copiedPaths = listPhasePaths(
    objects,
    APP_TARGET,
    'PBXCopyFilesBuildPhase',
  );
  return isDependency && copiedPaths.includes(`${WIDGET_TARGET}.appex`)
    ? []
    : [`${APP_TARGET} must depend on and embed ${WIDGET_TARGET}`];
}

function checkBuildScripts(objects: XcodeObjects): string[] {
  const phases = getObjects(
    objects,
    getTarget(objects, APP_TARGET).buildPhases,
  );
  return APP_BUILD_SCRIPTS.filter(
    (script) => !phases.some((phase) => phase.shellScript?.includes(script)),
  ).map((script) => `${APP_TARGET} has no build phase that runs ${script}`);
}

export function checkTargets(files: ProjectFiles): string[] {
  const objects = parseXcodeProject(getText(files, PROJECT_PATH));
  return [
    ...checkMembership(files, objects),
    ...checkExtensionEmbedding(objects),
    ...checkBuildScripts(objects),
  ].map((problem) => `${PROJECT_PATH}: ${problem}`);
}
