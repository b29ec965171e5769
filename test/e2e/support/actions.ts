import { readFile } from 'node:fs/promises';
import type {
  FileChooser,
  FrameLocator,
  Locator,
  Page,
} from '@playwright/test';

export type FileInput = Parameters<FileChooser['setFiles']>[0];

/** Presses the button whose accessible name is `name`, or matches it. */
export function pressButton(
  scope: FrameLocator | Locator,
  name: string | RegExp,
) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Returns the file that `startDownload` shares. */
export async function readDownload(
  page: Page,
  startDownload: () => Promise<void>,
) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Answers the file dialog that `openDialog` opens. */
export async function chooseFile(
  page: Page,
  openDialog: () => Promise<void>,
  file: FileInput,
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openDialog(),
  ]);
  await fileChooser.setFiles(file);
}

export function toGpxFile(xml: string): FileInput {
  return {
    name: 'hike.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(xml),
  };
}
