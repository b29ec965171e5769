import { resolveDeepLink } from '../../../src/navigation/deepLinks';
import { THEME_COLORS, type ColorName } from '../../../src/theme/colors';
import {
  findCaptures,
  findPaths,
  getText,
  type ProjectFiles,
} from '../projectFiles';
import { WIDGET_DIRECTORY } from './iosFiles';

const SNAPSHOT_PATH = 'src/domain/widgets/WidgetSnapshot.ts';
const SWIFT_TYPES: Record<string, string> = {
  number: 'Double',
  string: 'String',
  'string[]': '[String]',
};

function checkColors(source: string): string[] {
  return [...source.matchAll(/let (\w+) = (Color\(light: .*\))/g)].flatMap(
    ([, name, initializer]) => {
      const light = THEME_COLORS.light[name as ColorName];
      const dark = THEME_COLORS.dark[name as ColorName];
      const expected = `Color(light: ${light}, dark: ${dark})`.replaceAll(
        '#',
        '0x',
      );
      return initializer === expected ? [] : [`${name} must be ${expected}`];
    },
  );
}

function checkLinks(source: string): string[] {
  return findCaptures(source, /URL\(string: "(.*?)"/g)
    .filter((url) => resolveDeepLink(url) === null)
    .map((url) => `${url} is not in DEEP_LINKS`);
}

function checkRegistration(source: string): string[] {
  return findCaptures(source, /struct (\w+): Widget \{/g)
    .filter((name) => !source.includes(` ${name}()`))
    .map((name) => `${name} is not in the WidgetBundle`);
}

/** A section that fails to decode shows the empty state, with no error. */
function checkSectionFields(source: string, snapshotSource: string): string[] {
  const structBodies = findCaptures(source, /: SnapshotSection \{(.*?)\n\}/gs);
  return [...snapshotSource.matchAll(/(\w+): \{(.*?)\}/gs)].flatMap(
    ([, name, members = '']) => {
      const expectedFields = [...members.matchAll(/(\w+): ([\w[\]]+)/g)]
        .map(([, field, type = '']) => `${field}: ${SWIFT_TYPES[type]}`)
        .join(', ');
      const body = structBodies.find((text) => text.includes(`"${name}"`));
      const fields = findCaptures(body ?? '', /^ {2}let (.*)$/gm).join(', ');
      return fields === expectedFields
        ? []
        : [`section ${name} must have the fields ${expectedFields}`];
    },
  );
}

/** Compares the widget extension with the TypeScript definitions that it repeats. */
export function checkWidgets(files: ProjectFiles): string[] {
  const source = findPaths(files, /^ios\/BackbearingWidgets\/.*\.swift$/)
    .map((path) => getText(files, path))
    .join('\n');
  return [
    ...checkColors(source),
    ...checkLinks(source),
    ...checkRegistration(source),
    ...checkSectionFields(source, getText(files, SNAPSHOT_PATH)),
  ].map((problem) => `${WIDGET_DIRECTORY}: ${problem}`);
}
