import { defineConfig } from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  getLaunchOptions,
} from '../../dev/preview/browserOptions';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/startPreviewServer.ts',
  outputDir: '../../build/e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...CONTEXT_OPTIONS,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 1360, height: 900 },
    screenshot: 'only-on-failure',
  },
});
