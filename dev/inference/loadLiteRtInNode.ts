import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { loadLiteRt } from '@litertjs/core';

/** Evaluates an Emscripten script as a web worker's `importScripts` would. */
function importScripts(scriptPath: string): void {
  const evaluateScript = new Function(
    'require',
    '__dirname',
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(
      createRequire(scriptPath),
      dirname(scriptPath),
    ),
  });
}

/** The runtime also writes its INFO and WARNING lines to the error stream. */
function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}

/** LiteRT.js targets browsers, so this defines the web worker globals that it reads. */
export async function loadLiteRtInNode(): Promise<void> {
  const packageDirectory = dirname(
    require.resolve('@litertjs/core/package.json'),
  );
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: { printErr: printRuntimeError },
  });
  try {
    await loadLiteRt(join(packageDirectory, 'wasm'));
  } finally {
    Reflect.deleteProperty(globalThis, 'importScripts');
  }
}
