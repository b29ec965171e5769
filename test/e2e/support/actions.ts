import { readFile } from 'node:fs/promises';
import type { FrameLocator, Locator, Page } from '@playwright/test';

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

/** Answers the file dialog that `openDialog` opens with a GPX file. */
export async function chooseGpxFile(
  page: Page,
  openDialog: () => Promise<void>,
  xml: string,
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openDialog(),
  ]);
  await fileChooser.setFiles({
    name: 'walnut-ridge.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(xml),
  });
}
