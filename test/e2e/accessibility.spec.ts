import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';
import { test } from './support/fixtures';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = `:is(input, textarea, ${CONTROL_ROLES.map((role) => `[role="${role}"]`).join(', ')})`;
const EXPOSED_SELECTOR =
  ':not([aria-hidden="true"], [aria-hidden="true"] *):visible';

/** These rules concern a web page or a keyboard, and do not apply to the phone app. */
const BROWSER_ONLY_RULES = ['meta-viewport', 'scrollable-region-focusable'];

test.use({ viewport: { width: 320, height: 568 } });

/** The first scenario of each route in which the screen is unlocked. */
async function listScenarioNames(page) {
  await page.goto('phone.html?scenario=firstLaunch');
  return page.evaluate(() => {
    const scenariosByRoute = Map.groupBy(
      window.scenarios.filter(
        ({ name, records }) =>
          !name.startsWith('paywall/') && records !== 'none',
      ),
      ({ route = 'Home' }) => route,
    );
    return [...scenariosByRoute.values()].map(([{ name }]) => name);
  });
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    // The page has no frames, so axe needs no second tab.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** react-native-web gives every `Pressable` a `tabindex` of 0. */
function findControlsWithoutRole(page) {
  return page
    .locator(
      `[tabindex="0"]:not(canvas, ${CONTROL_SELECTOR})${EXPOSED_SELECTOR}`,
    )
    .allTextContents();
}

function findSmallControls(page) {
  return page.locator(CONTROL_SELECTOR + EXPOSED_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        // A virtualized list can unmount a row between the query and this callback.
        .filter((control) => control.isConnected)
        .filter(
          (control) =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

test('every route is accessible on the smallest phone', async ({ page }) => {
  test.setTimeout(600_000);
  const names = [
    'firstLaunch',
    'paywall/upgrade',
    ...(await listScenarioNames(page)),
  ];

  for (const name of names) {
    await test.step(name, async () => {
      await page.goto(`phone.html?scenario=${name}`);
      await page.waitForFunction(() => window.phoneReady.then(() => true));

      expect.soft(await findAxeViolations(page), `${name}: axe`).toEqual([]);
      expect
        .soft(await findControlsWithoutRole(page), `${name}: roles`)
        .toEqual([]);
      expect.soft(await findSmallControls(page), `${name}: sizes`).toEqual([]);
    });
  }
});
