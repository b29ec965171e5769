import { relative, sep } from 'node:path';

export const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

export interface BundleSummary {
  /** The `sources` of the bundle's source map. */
  sourcePaths: string[];
  bytecodeBytes: number;
}

/** Throws if the bundle contains development code or exceeds the size limit. */
export function checkBundle(
  { sourcePaths, bytecodeBytes }: BundleSummary,
  projectDirectory: string,
): void {
  const relativePaths = sourcePaths.map((path) =>
    relative(projectDirectory, path),
  );
  if (!relativePaths.includes('index.js')) {
    throw new Error(`sourcePaths must include index.js in ${projectDirectory}`);
  }
  const developmentPaths = relativePaths.filter((path) =>
    DEVELOPMENT_DIRECTORIES.some((directory) =>
      path.startsWith(directory + sep),
    ),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `bytecodeBytes must be under ${MAX_BYTECODE_BYTES}, received ${bytecodeBytes}`,
    );
  }
}
