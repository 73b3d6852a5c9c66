import { test as baseTest, expect } from '@playwright/test';
import { listInaccessibleControls } from './accessibility.js';
import { applyFontScale } from './fontScale.js';

export { expect };

export const test = baseTest.extend({
  screenshotDirectory: ['screenshots/day', { option: true }],
  fontScale: [1, { option: true }],

  // An uncaught error or a React error message fails the test. A failed request does not.
  async page({ page, fontScale }, provide) {
    if (fontScale !== 1) await page.addInitScript(applyFontScale, fontScale);
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    page.on('console', (message) => {
      const isAppError = message.type() === 'error' && message.args().length > 0;
      if (isAppError) errorMessages.push(message.text());
    });
    await provide(page);
    expect(errorMessages).toEqual([]);
  },

  /** `captureScreen(name)` writes screenshots/PROJECT/NAME.png and checks the visible controls. */
  async captureScreen({ page, screenshotDirectory }, provide) {
    await provide(async (name, targetPage = page) => {
      await targetPage.evaluate(() => document.fonts.ready);
      // Dialogs fade in and images decode after their elements appear.
      await targetPage.waitForTimeout(300);
      await targetPage.screenshot({ path: `${screenshotDirectory}/${name}.png` });
      expect.soft(await targetPage.evaluate(listInaccessibleControls), name).toEqual([]);
    });
  },
});
