import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import * as areas from '@/locales/areas';

const SMALLEST_TARGET = 44;
// react-native-web takes the role off a sheet that lies under another, and leaves `aria-modal` on it.
const COVERED_SHEET = '[aria-modal=true]:not([role])';
const RAW_TEXT = new RegExp(
  `\\b(${Object.keys(areas).join('|')})\\.[a-z]\\w+|{{|undefined|NaN|\\[object|Error:`,
  'g',
);

export async function accessFaults(page: Page): Promise<string[]> {
  // A preview's frame is a picture of a page, and runs no scripts.
  const { violations } = await new AxeBuilder({ page })
    .exclude(COVERED_SHEET)
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

export const rawTexts = async (page: Page) =>
  ((await page.locator('body').innerText()).match(RAW_TEXT) ?? []).map((text) => `raw text: ${text}`);

export const smallTargets = (page: Page) =>
  page
    .locator('button, [role=button], [role=radio], [role=checkbox], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (controls, smallest) =>
        (controls as HTMLElement[])
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < smallest)
          .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
      SMALLEST_TARGET,
    );

/** Text that runs off the side of the screen, other than in something that scrolls sideways. */
export const spilledTexts = (page: Page) =>
  page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) => {
      const scrollsSideways = (element: Element | null): boolean =>
        !!element &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
      return texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
        })
        .map((text) => `off screen: ${text.textContent}`);
    });

/** axe passes over what can be pressed but has no role. */
export const rolelessControls = (page: Page) =>
  page
    .locator('div[tabindex="0"]:not([role])')
    .filter({ visible: true })
    .evaluateAll((views) =>
      views
        .filter((view) => getComputedStyle(view).cursor === 'pointer')
        .map((view) => `no role: ${view.textContent}`),
    );
