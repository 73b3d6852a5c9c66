import { createSampleFamily } from '../../dev/sampleFamily.js';

// The browser runs in UTC, so a time in a test needs its `Z` suffix.
export const NOW = new Date('2026-01-09T13:58:00Z');

/** Mia (9 weeks, with three weeks of entries) and Leo (2 years, with none). */
export const createSampleSeed = (options) => createSampleFamily(NOW, options);

/**
 * Opens the preview with its clock running from `now` (null keeps the real time). `seed` holds
 * `settings` and records by collection, and is written once, so a reload is a relaunch.
 */
export async function openApp(
  page,
  { now = NOW, seed, locale, apiUrl, hasDevelopmentPanel = false } = {},
) {
  // A running preview would otherwise refresh the page when a file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  if (now) await page.clock.install({ time: new Date(now) });
  await page.addInitScript((optionsJson) => {
    window.fennletOptions = JSON.parse(optionsJson);
  }, JSON.stringify({ seed, locale, apiUrl, hasDevelopmentPanel }));
  await page.goto('/');
  await page.waitForFunction(() => window.fennletServices);
}

/** A string `name` must match the whole accessible name. */
export const getControl = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true });

export const tapControl = (page, name, role) => getControl(page, name, role).click();

export const openTab = (page, name) => tapControl(page, name, 'tab');

/** Finds text on the focused screen; screens below it in a stack stay in the document. */
export const getText = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });

/** Sets a DateTimeField. `value` is `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`, as its mode needs. */
export async function pickDateTime(page, fieldLabel, value) {
  await tapControl(page, new RegExp(`^${fieldLabel}`));
  await page.getByLabel('Picker value').fill(value);
  await tapControl(page, 'Done');
}

export const listRecords = (page, collection) =>
  page.evaluate((name) => window.fennletServices.database.listRecords(name), collection);

export const readValue = (page, valueName) =>
  page.evaluate((name) => window.fennletServices.database.readValue(name), valueName);

/** Makes each storage write reject, as on a full phone, until it is called with false. */
export const setWritesFailing = (page, isFailing) =>
  page.evaluate((shouldFail) => {
    const { keyValueStorage } = window.fennletServices;
    window.originalSetItem ??= keyValueStorage.setItem;
    const rejectWrite = () => Promise.reject(new Error('storage is full'));
    keyValueStorage.setItem = shouldFail ? rejectWrite : window.originalSetItem;
  }, isFailing);
