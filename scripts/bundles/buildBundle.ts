import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { BundleSummary } from './checkBundle';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function runReactNativeCommand(
  command: string,
  options: Record<string, string>,
): void {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...args],
    { encoding: 'utf8' },
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(
      `hermes-compiler has no binary for platform ${process.platform}`,
    );
  }
  execFileSync(
    join('node_modules/hermes-compiler/hermesc', hermescPath),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

/** Runs Metro and hermesc as a release build does. */
export function buildBundle(platform: string): BundleSummary {
  const outputDirectory = join('build/bundles', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCommand('bundle', {
    platform,
    'entry-file': 'index.js',
    dev: 'false',
    // Gradle and Xcode leave minification to hermesc.
    minify: 'false',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  compileBytecode(bundlePath, bytecodePath);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return { sourcePaths: sources, bytecodeBytes: statSync(bytecodePath).size };
}
