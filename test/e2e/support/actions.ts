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
