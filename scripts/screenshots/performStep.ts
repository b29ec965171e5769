import type { Locator, Page } from '@playwright/test';
import type { ScenarioStep } from '../../dev/scenarios/Scenario';

type Role = Parameters<Page['getByRole']>[0];

const PRESSABLE_ROLES: Role[] = [
  'button',
  'radio',
  'tab',
  'switch',
  'checkbox',
  'link',
  'menuitem',
];
const EDITABLE_ROLES: Role[] = ['textbox', 'searchbox'];

/** Prefers an exact name to a prefix. */
async function findControl(
  scope: Locator,
  roles: Role[],
  name: string,
): Promise<Locator> {
  const findByName = (pattern: string | RegExp) =>
    roles
      .map((role) => scope.getByRole(role, { name: pattern, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const prefixMatch = findByName(new RegExp(`^${escapedName}`));
  await prefixMatch.waitFor();
  const exactMatch = findByName(name);
  return (await exactMatch.isVisible()) ? exactMatch : prefixMatch;
}

function findText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function performStep(
  page: Page,
  step: ScenarioStep,
): Promise<void> {
  // The topmost sheet, or the whole page when no sheet is open.
  const scope = page.locator('body, [role="dialog"]').last();
  if ('press' in step) {
    const control = await findControl(scope, PRESSABLE_ROLES, step.press);
    await control.click();
  } else if ('fill' in step) {
    const field = await findControl(scope, EDITABLE_ROLES, step.fill);
    await field.fill(step.text);
  } else if ('waitForText' in step) {
    await findText(page, step.waitForText).waitFor();
  } else if ('scrollToText' in step) {
    await findText(page, step.scrollToText).evaluate((element) =>
      element.scrollIntoView(),
    );
  } else {
    await scope.locator('div').evaluateAll((elements) =>
      elements
        .filter((element) =>
          /auto|scroll/.test(getComputedStyle(element).overflowY),
        )
        .forEach((element) => {
          element.scrollTop = element.scrollHeight;
        }),
    );
  }
}
