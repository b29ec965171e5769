import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

describe('ios/scripts/bundle-models.sh', () => {
  let directory;

  /** The script finds a fake `npm` beside NODE_BINARY. */
  function runBuildPhase(configuration, downloadExitCode) {
    writeFileSync(
      join(directory, 'npm'),
      `#!/bin/sh\nexit ${downloadExitCode}\n`,
      { mode: 0o755 },
    );
    return spawnSync('sh', ['ios/scripts/bundle-models.sh'], {
      env: {
        PATH: process.env.PATH,
        SRCROOT: resolve('ios'),
        NODE_BINARY: join(directory, 'node'),
        CONFIGURATION: configuration,
        TARGET_BUILD_DIR: directory,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Backbearing.app',
      },
    });
  }

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'build phase-'));
    mkdirSync(join(directory, 'Backbearing.app'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('copies the models into the app', () => {
    runBuildPhase('Release', 0);

    expect(readdirSync(join(directory, 'Backbearing.app/models'))).toContain(
      'general.tflite',
    );
  });

  it.each([
    ['Release', 1],
    ['Debug', 0],
  ])(
    'exits a %s build with %i when the download fails',
    (configuration, expectedStatus) => {
      expect(runBuildPhase(configuration, 1).status).toBe(expectedStatus);
    },
  );
});
