import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(delimiter)
      .map((directory) => join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium() };
}

export const CONTEXT_OPTIONS = {
  // The sample data is in Tennessee.
  timezoneId: 'America/New_York',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
