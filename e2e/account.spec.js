import { createEmail } from '../server/__tests__/support/apiClient.js';
import { buildChild, buildEntry } from '../test/records.js';
import { getControl, getText, listRecords, openApp, tapControl } from './support/app.js';
import { expect, requestCode, signIn, submitSignIn, test } from './support/backend.js';
import { createRemoteFamily, openSettingsRow } from './support/family.js';

const seed = { children: [buildChild()] };

test('restores the log on a new phone', async ({ page, backend }) => {
  const { client } = await createRemoteFamily(backend, { ...seed, entries: [buildEntry()] });
  await openApp(page, { apiUrl: backend.url });
  await tapControl(page, 'I already have an account');

  await submitSignIn(page, backend, client.email);

  await expect(getControl(page, 'Home', 'tab')).toBeVisible();
  expect(await listRecords(page, 'entries')).toHaveLength(1);
});

test('signs in with a resent code after an incorrect one', async ({ page, backend }) => {
  const email = createEmail();
  const codeField = getControl(page, '6-digit code', 'textbox');
  await openApp(page, { apiUrl: backend.url });
  await tapControl(page, 'I already have an account');
  await requestCode(page, email);
  await codeField.fill(backend.mailSink.getLastCode(email) === '000000' ? '111111' : '000000');
  await expect(getText(page, 'That code isn’t right')).toBeVisible();

  await page.clock.fastForward(30_000);
  await tapControl(page, 'Send a new code');
  await expect(getText(page, 'You can get a new code in')).toBeVisible();
  await codeField.fill(`Your Fennlet sign-in code is ${backend.mailSink.getLastCode(email)}.`);

  await tapControl(page, 'Add your baby');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('warns about unsynced writes before signing out', async ({ page, context, backend }) => {
  await openApp(page, { apiUrl: backend.url, seed });
  await signIn(page, backend);
  await context.setOffline(true);
  await page.evaluate(
    (entry) => window.fennletServices.database.saveRecord('entries', entry),
    buildEntry(),
  );
  await openSettingsRow(page, 'Account');

  await tapControl(page, 'Sign out');

  await expect(getText(page, '1 change not synced yet')).toBeVisible();
  await tapControl(page, 'Sign out anyway');
  await expect(getControl(page, /^Sign in,/)).toBeVisible();
});

test('asks before a sign-in removes another family’s records', async ({ page, backend }) => {
  await openApp(page, { apiUrl: backend.url, seed });
  await signIn(page, backend);
  await openSettingsRow(page, 'Account');
  await tapControl(page, 'Sign out');
  await tapControl(page.getByRole('alertdialog'), 'Sign out');
  await tapControl(page, /^Sign in,/);
  await submitSignIn(page, backend);

  await tapControl(page, 'Remove and sign in');

  await expect(getText(page, 'Welcome to Fennlet')).toBeVisible();
});

test('deletes the account', async ({ page, backend }) => {
  await openApp(page, { apiUrl: backend.url, seed });
  const client = await backend.createClient(await signIn(page, backend));
  await openSettingsRow(page, 'Account');

  await tapControl(page, 'Delete account');
  await tapControl(page, 'Delete my account too');
  await page.getByLabel('to confirm').fill('delete');
  await tapControl(page, 'Delete forever');

  await expect(getControl(page, 'I already have an account')).toBeVisible();
  expect((await client.get('/family')).status).toBe(401);
});
