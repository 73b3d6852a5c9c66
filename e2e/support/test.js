import { test as baseTest, expect } from '@playwright/test';
import { applyFontScale } from './fontScale.js';

export { expect };

export const test = baseTest.extend({
  screenshotDirectory: ['screenshots/day', { option: true }],
  fontScale: [1, { option: true }],

  // An uncaught error in the app fails the test.
  async page({ page, fontScale }, provide) {
    if (fontScale !== 1) await page.addInitScript(applyFontScale, fontScale);
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    await provide(page);
    expect(errorMessages).toEqual([]);
  },

  /** `captureScreen(name)` writes `NAME.png` to the project's directory under screenshots/. */
  async captureScreen({ page, screenshotDirectory }, provide) {
    await provide(async (name, targetPage = page) => {
      await targetPage.evaluate(() => document.fonts.ready);
      // Dialogs fade in and images decode after their elements appear.
      await targetPage.waitForTimeout(300);
      await targetPage.screenshot({ path: `${screenshotDirectory}/${name}.png` });
    });
  },
});
