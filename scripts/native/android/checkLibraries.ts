import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { findCaptures } from '../projectFiles';
import { MANIFEST_PATH } from './androidFiles';

interface AndroidLibrary {
  name: string;
  isAutolinked: boolean;
  buildScript: string;
  manifest: string;
}

interface CliConfig {
  dependencies: Record<string, { platforms: { android: object | null } }>;
}

function readOptionalFile(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

/** Runs the command that settings.gradle uses for autolinking. */
function readLibraries(): AndroidLibrary[] {
  const output = execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output) as CliConfig;
  return Object.keys(dependencies)
    .map((name) => {
      const directory = `node_modules/${name}/android`;
      return {
        name,
        isAutolinked: Boolean(config.dependencies[name]?.platforms.android),
        buildScript:
          readOptionalFile(`${directory}/build.gradle`) ||
          readOptionalFile(`${directory}/build.gradle.kts`),
        manifest: readOptionalFile(`${directory}/src/main/AndroidManifest.xml`),
      };
    })
    .filter(({ buildScript }) => buildScript !== '');
}

function listPermissions(manifest: string): string[] {
  return findCaptures(manifest, /<uses-permission\s[^>]*?name="(.+?)"/g);
}

export function checkLibraries(libraries = readLibraries()): string[] {
  const appPermissions = listPermissions(readFileSync(MANIFEST_PATH, 'utf8'));
  return libraries.flatMap(({ name, isAutolinked, buildScript, manifest }) => {
    const problems = listPermissions(manifest)
      .filter((permission) => !appPermissions.includes(permission))
      .map(
        (permission) =>
          `the app's manifest must declare or remove ${permission}`,
      );
    if (!isAutolinked) {
      problems.push('the library is not autolinked');
    }
    if (!/\bnamespace\b/.test(buildScript)) {
      problems.push('build.gradle has no namespace');
    }
    if (buildScript.includes('jcenter()')) {
      problems.push('Gradle 9 has no jcenter()');
    }
    return problems.map((problem) => `${name}: ${problem}`);
  });
}
