import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { z } from 'zod';

export const PROJECT_PATH = 'ios/Backbearing.xcodeproj/project.pbxproj';

const idListSchema = z.array(z.string()).default([]);

/** The properties that the checks read, of any kind of object. */
const objectSchema = z.object({
  isa: z.string(),
  name: z.string().optional(),
  path: z.string().optional(),
  sourceTree: z.string().optional(),
  fileRef: z.string().optional(),
  target: z.string().optional(),
  shellScript: z.string().optional(),
  buildSettings: z.record(z.string(), z.unknown()).optional(),
  buildPhases: idListSchema,
  children: idListSchema,
  dependencies: idListSchema,
  files: idListSchema,
});

export type XcodeObject = z.infer<typeof objectSchema>;
export type XcodeObjects = Record<string, XcodeObject>;

export function parseXcodeProject(text: string): XcodeObjects {
  return z.record(z.string(), objectSchema).parse(parse(text).objects);
}

/** Omits an id that has no object. */
export function getObjects(
  objects: XcodeObjects,
  ids: string[],
): XcodeObject[] {
  return ids.flatMap((id) => objects[id] ?? []);
}

/** Returns the repository path of a file or group, or the file name of a build product. */
export function resolvePath(objects: XcodeObjects, id: string): string {
  const { path = '', sourceTree } = objects[id] ?? {};
  if (sourceTree === 'BUILT_PRODUCTS_DIR') {
    return path;
  }
  const parentId = Object.keys(objects).find((candidateId) =>
    objects[candidateId]?.children.includes(id),
  );
  const isRelativeToGroup = sourceTree === '<group>' && parentId !== undefined;
  return posix.join(
    isRelativeToGroup ? resolvePath(objects, parentId) : 'ios',
    path,
  );
}
