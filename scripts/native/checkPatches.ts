import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** A patch can be reversed only if node_modules contains all of it. */
function isApplied(rootDirectory: string, patchPath: string): boolean {
  const args = ['apply', '--check', '--reverse', patchPath];
  return spawnSync('git', args, { cwd: rootDirectory }).status === 0;
}

export function checkPatches(rootDirectory = '.'): string[] {
  return readdirSync(join(rootDirectory, 'patches'))
    .map((name) => `patches/${name}`)
    .filter((path) => !isApplied(rootDirectory, path))
    .map((path) => `${path}: not applied to node_modules. Run npm ci.`);
}
