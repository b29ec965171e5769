import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = join(tmpdir(), 'backbearing-worklets-cache');

async function compileWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
    presets: ['@babel/preset-typescript'],
    plugins: ['react-native-worklets/plugin'],
  });
  return result?.code ?? code;
}

function getCachePath(code: string, filename: string): string {
  const inputs = [
    workletsPackage.version,
    compileWorklets.toString(),
    process.env.NODE_ENV,
    relative(process.cwd(), filename),
    code,
  ];
  const hash = createHash('sha256').update(inputs.join('\0')).digest('hex');
  return join(CACHE_DIRECTORY, hash);
}

/** Runs the worklets Babel plugin, as Metro does, and caches its output on disk. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /\bworklet|reanimated/i,
      },
      async handler(code, filename) {
        const cachePath = getCachePath(code, filename);
        if (!existsSync(cachePath)) {
          // The rename is atomic, so a concurrent build never reads a partial file.
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          await mkdir(CACHE_DIRECTORY, { recursive: true });
          await writeFile(temporaryPath, await compileWorklets(code, filename));
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
