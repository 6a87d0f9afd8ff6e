import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

const MAX_SCREENSHOT_HEIGHT = 2600;

/** The rules that check roles, labels and states, which carry over to the phone. */
const AXE_TAGS = [
  'cat.aria',
  'cat.name-role-value',
  'cat.forms',
  'cat.text-alternatives',
];

async function waitUntilSettled(page: Page) {
  // `fonts.ready` would miss a font that no text has requested yet.
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  // Longer than the sheet and snackbar animations.
  await page.waitForTimeout(350);
}

/** Returns how much of the visible screen's content is scrolled out of view. */
function getOverflowHeight(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('.phone div')]
      .filter(element => !element.closest('[aria-hidden="true"]'))
      .filter(element => window.getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function growViewport(page: Page) {
  const viewport = page.viewportSize();
  const fullHeight = viewport.height + (await getOverflowHeight(page));
  const height = Math.min(fullHeight, MAX_SCREENSHOT_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await waitUntilSettled(page);
}

async function saveScreenshot(page: Page, filePath: string, isFullHeight) {
  const viewport = page.viewportSize();
  if (isFullHeight) {
    await growViewport(page);
    // An illustration can grow with the viewport, which adds overflow.
    await growViewport(page);
  }
  await page.screenshot({ path: filePath });
  await page.setViewportSize(viewport);
}

async function expectNoAxeViolations(page: Page, stateName: string) {
  const { violations } = await new AxeBuilder({ page })
    .include('.phone')
    .withTags(AXE_TAGS)
    // The browser build of React Navigation hides a background screen with
    // aria-hidden but leaves it focusable. A phone detaches the screen.
    .disableRules('aria-hidden-focus')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
}

export const test = baseTest.extend({
  language: ['en', { option: true }],
  theme: ['classic', { option: true }],
  screenshotDirectory: [null, { option: true }],

  app: async ({ page, language, theme }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    // Playwright's clock catches an error thrown in a timer and logs it instead.
    page.on('console', message => {
      if (/^(Type|Reference|Range)Error:/.test(message.text())) {
        pageErrors.push(message.text());
      }
    });
    await provideFixture(new AppDriver(page, { language, theme }));
    expect(pageErrors).toEqual([]);
  },

  /** Saves a screenshot under `npm run screenshots`, and otherwise runs axe. */
  captureState: async ({ page, screenshotDirectory }, provideFixture) => {
    await provideFixture(async (name, { isFullHeight = false } = {}) => {
      await waitUntilSettled(page);
      if (screenshotDirectory) {
        const filePath = path.join(screenshotDirectory, `${name}.png`);
        await saveScreenshot(page, filePath, isFullHeight);
      } else {
        await expectNoAxeViolations(page, name);
      }
    });
  },
});
