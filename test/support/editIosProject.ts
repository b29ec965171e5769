import { readIosFiles } from '../../scripts/native/ios/iosFiles';
import { getText } from '../../scripts/native/projectFiles';

/** Returns the project's files, in memory, with one replacement made. */
export function replaceProjectText(
  path: string,
  pattern: string | RegExp,
  replacement: string,
) {
  const files = readIosFiles();
  const text = getText(files, path);
  const editedText = text.replace(pattern, replacement);
  if (editedText === text) {
    throw new Error(`pattern ${pattern} does not match in ${path}`);
  }
  return files.set(path, editedText);
}

/** Returns the project's files, in memory, without those that match `pattern`. */
export function removeProjectFiles(pattern: RegExp) {
  return new Map([...readIosFiles()].filter(([path]) => !pattern.test(path)));
}
