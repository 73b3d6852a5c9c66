import { randomUUID } from 'node:crypto';
import { buildChild, buildEntry } from '../../test/records.js';
import { getControl, getText, openApp, tapControl } from '../support/app.js';
import {
  expect,
  requestCode,
  signIn,
  submitSignIn,
  test as backendTest,
} from '../support/backend.js';
import {
  advanceToNextPoll,
  createRemoteFamily,
  enterInvitationCode,
  openSettingsRow,
  readInvitationCode,
} from '../support/family.js';

const EMAIL = 'sam@example.com';
const PARTNER_EMAIL = 'alexandra.featherstonehaugh@example.com';
const LONGEST_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';
const seed = { children: [buildChild()] };

const test = backendTest.extend({
  /** `captureState(name, text)` captures the screen once `text` shows. */
  async captureState({ page, captureScreen }, provide) {
    await provide(async (name, text) => {
      await expect(getText(page, text).first()).toBeVisible();
      await captureScreen(`account-${name}`);
    });
  },
});

// The tests use the same addresses.
test.beforeEach(({ backend }) => backend.database.query('DELETE FROM accounts'));

test('sign-in', async ({ page, context, backend, captureState }) => {
  const codeField = getControl(page, '6-digit code', 'textbox');
  await openApp(page, { apiUrl: backend.url });
  await tapControl(page, 'I already have an account');
  await captureState('sign-in', 'No password needed');
  await getControl(page, 'Email', 'textbox').fill('sam@example');
  await tapControl(page, 'Email me a code');
  await context.setOffline(true);
  await captureState('sign-in-invalid-offline', 'You’re offline');
  await context.setOffline(false);
  await requestCode(page, EMAIL);
  await codeField.fill('482');
  await captureState('sign-in-code', 'Check your email');
  await codeField.fill('000000');
  await captureState('sign-in-code-incorrect', 'isn’t right');
  await page.clock.fastForward('10:00');
  await codeField.fill('000000');
  await captureState('sign-in-code-expired', 'has expired');
  await backend.database.query('UPDATE rate_limits SET request_count = 5');
  await tapControl(page, 'Send a new code');
  await captureState('sign-in-code-rate-limited', 'Too many tries');
  await codeField.fill(backend.mailSink.getLastCode(EMAIL));
  await captureState('restore-empty', 'no log in this account');
});

test('restore', async ({ page, backend, captureState }) => {
  await createRemoteFamily(backend, {
    email: EMAIL,
    ...seed,
    entries: [buildEntry(), buildEntry()],
  });
  const heldRoutes = [];
  await page.route(`${backend.url}/children*`, (route) => heldRoutes.push(route));
  await openApp(page, { apiUrl: backend.url });
  await tapControl(page, 'I already have an account');
  await submitSignIn(page, backend, EMAIL);
  await captureState('restore-progress', '67% restored');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await heldRoutes[0].abort();
  await captureState('restore-failed', 'Couldn’t get your log');
});

test('account', async ({ page, context, backend, captureState }) => {
  const saveEntry = (entry) =>
    page.evaluate((record) => window.fennletServices.database.saveRecord('entries', record), entry);
  await openApp(page, { apiUrl: backend.url, seed });
  await signIn(page, backend, EMAIL);
  await tapControl(page, 'Settings');
  await captureState('settings', 'Up to date');
  await advanceToNextPoll(page);
  await tapControl(page, /^Account,/);
  await captureState('details', 'Up to date');
  await saveEntry(buildEntry({ type: 'bottle', amountMl: 600 }));
  await captureState('details-rejected', 'Couldn’t be synced');
  await context.setOffline(true);
  await saveEntry(buildEntry());
  await captureState('details-offline', 'saved on this phone');
  await tapControl(page, 'Sign out');
  await captureState('sign-out', 'not synced yet');
  await tapControl(page, 'Cancel');
  await backend.database.query('DELETE FROM sessions');
  await context.setOffline(false);
  await captureState('session-expired', 'Please sign in again');
  await tapControl(page, 'Close');
  await captureState('settings-expired', 'Sync is paused');
});

test('invitation', async ({ page, context, backend, captureState }) => {
  await openApp(page, { apiUrl: backend.url, seed });
  await signIn(page, backend, EMAIL);
  await advanceToNextPoll(page);
  await context.setOffline(true);
  await openSettingsRow(page, 'Family');
  await captureState('family-offline', 'Couldn’t load your family');
  await context.setOffline(false);
  await captureState('family-alone', 'One log, every phone');
  await tapControl(page, 'Invite a caregiver');
  await captureState('family-invitation', 'On their phone');
  const code = await readInvitationCode(page);
  await (await backend.createClient(PARTNER_EMAIL)).post('/family/members', { code });
  await advanceToNextPoll(page);
  await captureState('family-invitation-accepted', 'now shares your log');
  await tapControl(page, 'Done');
  await captureState('family-members', 'Leave this family');
  await tapControl(page, `Remove ${PARTNER_EMAIL}`);
  await captureState('family-remove', 'Remove this caregiver?');
});

test('joining', async ({ page, backend, captureState }) => {
  const children = ['Amelia', LONGEST_NAME].map((name) => buildChild({ id: randomUUID(), name }));
  const { invitationCode } = await createRemoteFamily(backend, { email: PARTNER_EMAIL, children });
  await openApp(page, { apiUrl: backend.url, seed });
  await signIn(page, backend, EMAIL);
  await advanceToNextPoll(page);
  await openSettingsRow(page, 'Family');
  await tapControl(page, 'Join a family with a code');
  await enterInvitationCode(page, 'wwww-2345');
  await captureState('join-incorrect', 'Ask for a new one');
  await enterInvitationCode(page, invitationCode);
  await tapControl(page, 'Yes, as Amelia', 'radio');
  await captureState('join-confirmation', 'Invited by');
  await tapControl(page, 'Join and share');
  await tapControl(page, 'Leave this family');
  await captureState('family-leave', 'Leave this family?');
  await tapControl(page, 'Leave');
  await captureState('family-left', 'no longer in that family');
});
