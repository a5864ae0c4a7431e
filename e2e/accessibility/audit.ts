import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { DESKTOP, PHONE } from '../support/fixtures';
import { getControl } from '../support/schedule';

export const VIEWPORTS = { phone: PHONE.viewport, desktop: DESKTOP.viewport };

/** Waits until nothing is loading and the DOM is the same in successive frames. */
export async function waitForStablePage(page) {
  await page.waitForFunction(() => {
    const html = document.body.innerHTML;
    const isLoading =
      !document.querySelector(':is(h1, h2):not([inert] *)') ||
      document.body.innerText.includes('Loading…') ||
      document.fonts.status === 'loading' ||
      document.querySelector('[aria-label="Loading"]:not([inert] *)') ||
      [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
    window.stableFrameCount = isLoading || html !== window.previousHtml ? 0 : window.stableFrameCount + 1;
    window.previousHtml = html;
    return window.stableFrameCount === 4 && delete window.previousHtml;
  });
}

export async function openCase(page, [url, ...steps], classIds) {
  await page.setViewportSize(VIEWPORTS.phone);
  if (url) {
    await page.context().setOffline(false);
    await page.goto(url.replace(/:(\w+)/, (_, name) => classIds[name]));
  }
  for (const step of steps) {
    await waitForStablePage(page);
    await (typeof step === 'function' ? step(page) : getControl(page, step).click());
  }
}

/** Returns the texts that cross the window's left or right edge outside a horizontal scroll view. */
export function findOverflowingTexts(page) {
  return page.evaluate(() => {
    const isInScrollView = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScrollView(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > window.innerWidth + 1) && !isInScrollView(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** A colour scheme changes only colours, so the dark one needs only the contrast rule. */
export async function findAxeViolations(page, colorScheme) {
  // The builder evaluates its 1.3 MB source twice per analysis, so a page that has axe gets an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // axe cannot run in the DOCX preview, whose sandbox forbids scripts.
  const builder = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  if (colorScheme === 'dark') builder.withRules('color-contrast');
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Checks the open page in each viewport and colour scheme, and saves its pictures in SCREENSHOT_DIRECTORY if set. */
export async function auditPage(page, caseName) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      const name = `${caseName}-${viewportName}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await waitForStablePage(page);
      if (process.env.SCREENSHOT_DIRECTORY)
        await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png` });
      expect.soft(await findOverflowingTexts(page), `${name}: horizontal overflow`).toEqual([]);
      expect.soft(await findAxeViolations(page, colorScheme), `${name}: axe violations`).toEqual([]);
    }
  }
}
