import { join } from 'node:path';
import type { CDPSession, Page } from '@playwright/test';
import type { Scenario } from '../../dev/scenarios/Scenario';
import { performStep } from './performStep';
import type { Display, Variant } from './variants';

export const OUTPUT_DIRECTORY = 'build/screenshots';

/** Enough for a render, its `onLayout` events and the render that they cause. */
const LAYOUT_FRAME_COUNT = 6;
/** Headless Chromium draws the map without a GPU. */
const MAP_TIMEOUT_MS = 60_000;

export type ScenarioSummary = Pick<
  Scenario,
  'name' | 'steps' | 'isKeyboardOpen'
>;

export interface Screenshot {
  label: string;
  path: string;
}

function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/** A visible map has `data-rendering` while it loads tiles. */
async function waitForMaps(page: Page): Promise<void> {
  await page
    .locator('[data-rendering]:visible')
    .waitFor({ state: 'hidden', timeout: MAP_TIMEOUT_MS });
}

async function openScenario(
  { page, session }: BrowserTab,
  scenario: ScenarioSummary,
  { viewport, insets, fontScale }: Display,
): Promise<void> {
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(
    `phone.html?scenario=${encodeURIComponent(scenario.name)}&fontScale=${fontScale}`,
  );
  await page.waitForFunction(() => window.phoneReady.then(() => true));
  if (scenario.isKeyboardOpen) {
    await page.evaluate(() => document.body.classList.add('keyboard-open'));
  }
  for (const step of scenario.steps ?? []) {
    await waitForLayout(page);
    await performStep(page, step);
  }
}

export interface BrowserTab {
  page: Page;
  session: CDPSession;
}

/** Yields a screenshot per variant. Variants with the same display share a page load. */
export async function* captureScenario(
  tab: BrowserTab,
  scenario: ScenarioSummary,
  variants: Variant[],
): AsyncGenerator<Screenshot> {
  let currentDisplay: Display | null = null;
  for (const { name, display, theme } of variants) {
    if (display !== currentDisplay) {
      await openScenario(tab, scenario, display);
      currentDisplay = display;
    }
    await tab.page.evaluate(
      async (changes) => {
        const { stores } = await window.phoneReady;
        await stores.preferences.updateSettings(changes);
      },
      { theme },
    );
    await waitForLayout(tab.page);
    await waitForMaps(tab.page);
    yield await saveScreenshot(tab.page, scenario.name, name);
  }
}

export async function saveScreenshot(
  page: Page,
  scenarioName: string,
  suffix: string,
): Promise<Screenshot> {
  const path = join(OUTPUT_DIRECTORY, `${scenarioName}.${suffix}.png`);
  await page.screenshot({ path });
  return { label: `${scenarioName} · ${suffix}`, path };
}
