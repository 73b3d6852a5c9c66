import { openApp, pickDateTime, tapControl, setWritesFailing } from '../support/app.js';
import { test } from '../support/test.js';

test('onboarding', async ({ page, captureScreen }) => {
  await openApp(page);
  await page.getByText('Welcome to Fennlet').waitFor();
  await captureScreen('onboarding-welcome');
  await tapControl(page, 'Add your baby');
  await tapControl(page, 'Continue');
  await captureScreen('onboarding-name-error');
  await page.getByLabel('Name').fill('Mia');
  await tapControl(page, 'Continue');
  await tapControl(page, /^Birth date/);
  await captureScreen('onboarding-birth-date-picker');
  await tapControl(page, 'Close');
  await pickDateTime(page, 'Birth date', '2025-12-05');
  await captureScreen('onboarding-birth-date');
  await tapControl(page, 'Continue');
  await captureScreen('onboarding-details');
  await page.evaluate(() => (window.fennletServices.photos.outcome = 'denied'));
  await tapControl(page, 'Camera');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen('onboarding-camera-denied');
  await tapControl(page, 'Continue');
  await captureScreen('onboarding-privacy');
  await setWritesFailing(page, true);
  await tapControl(page, 'Start using Fennlet');
  await captureScreen('onboarding-save-error');
});
