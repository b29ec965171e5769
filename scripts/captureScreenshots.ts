// Usage: npm run screenshots -- [NAME_PREFIX…] [--variants light,small]
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser, type Page } from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  getLaunchOptions,
} from '../dev/preview/browserOptions';
import { serveProductionBuild } from '../dev/preview/serveProductionBuild';
import { writeContactSheet } from './images/writeContactSheet';
import {
  captureScenario,
  OUTPUT_DIRECTORY,
  saveScreenshot,
  type ScenarioSummary,
  type Screenshot,
} from './screenshots/captureScenario';
import {
  getVariant,
  STANDARD_DISPLAY,
  VARIANTS,
  type Variant,
} from './screenshots/variants';

const SCREENSHOTS_PER_SHEET = 5;

function reportFailure(source: string, error: unknown): void {
  console.error(
    `FAILED ${source}:`,
    error instanceof Error ? error.stack : error,
  );
  process.exitCode = 1;
}

async function listScenarios(
  page: Page,
  prefixes: string[],
): Promise<ScenarioSummary[]> {
  await page.goto('phone.html?scenario=firstLaunch');
  const scenarios = await page.evaluate(() =>
    window.scenarios.map(({ name, steps, isKeyboardOpen }) => ({
      name,
      steps,
      isKeyboardOpen,
    })),
  );
  if (prefixes.length === 0) {
    return scenarios;
  }
  return prefixes.flatMap((prefix) => {
    const matches = scenarios.filter(({ name }) => name.startsWith(prefix));
    if (matches.length === 0) {
      throw new Error(`No scenario name starts with "${prefix}"`);
    }
    return matches;
  });
}

/** A scenario that fails is reported and captured as it is, and the others continue. */
async function captureScenarios(
  page: Page,
  scenarios: ScenarioSummary[],
  variants: Variant[],
): Promise<Screenshot[]> {
  const tab = { page, session: await page.context().newCDPSession(page) };
  const screenshots: Screenshot[] = [];
  for (const scenario of scenarios) {
    try {
      for await (const screenshot of captureScenario(tab, scenario, variants)) {
        screenshots.push(screenshot);
      }
    } catch (error) {
      reportFailure(scenario.name, error);
      screenshots.push(await saveScreenshot(page, scenario.name, 'failed'));
    }
  }
  return screenshots;
}

async function writeContactSheets(screenshots: Screenshot[]): Promise<void> {
  for (
    let startIndex = 0;
    startIndex < screenshots.length;
    startIndex += SCREENSHOTS_PER_SHEET
  ) {
    const group = screenshots.slice(
      startIndex,
      startIndex + SCREENSHOTS_PER_SHEET,
    );
    const sheetNumber = startIndex / SCREENSHOTS_PER_SHEET + 1;
    const path = resolve(OUTPUT_DIRECTORY, `sheet-${sheetNumber}.png`);
    await writeContactSheet(
      group.map(({ label, path: input }) => ({ label, input })),
      {
        imageSizePx: STANDARD_DISPLAY.viewport,
        maxColumnCount: SCREENSHOTS_PER_SHEET,
      },
      path,
    );
    console.log(
      `${path}\n  ${group.map((screenshot) => screenshot.path).join(' ')}`,
    );
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string' } },
  });
  const variants = values.variants?.split(',').map(getVariant) ?? VARIANTS;

  const launchOptions = getLaunchOptions();
  const server = await serveProductionBuild();
  let browser: Browser | undefined;
  try {
    browser = await chromium.launch(launchOptions);
    const page = await browser.newPage({
      ...CONTEXT_OPTIONS,
      baseURL: server.url,
    });
    page.on('pageerror', (error) => reportFailure(page.url(), error));
    const scenarios = await listScenarios(page, positionals);
    await writeContactSheets(await captureScenarios(page, scenarios, variants));
  } finally {
    await browser?.close();
    await server.close();
  }
}

main().catch((error: unknown) => reportFailure('screenshots', error));
