import { test as baseTest, expect, type FrameLocator } from '@playwright/test';
import { ControlPanel } from './ControlPanel';

interface Fixtures {
  /** The app's frame. */
  phone: FrameLocator;
  panel: ControlPanel;
}

/** Every test also fails on an uncaught exception in the page. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
  phone: ({ page }, runTest) =>
    runTest(page.getByTitle('Phone').contentFrame()),
  panel: ({ page }, runTest) => runTest(new ControlPanel(page)),
});
