import { randomUUID } from 'node:crypto';
import { createImage, pullRecords } from '../server/__tests__/support/fixtures.js';
import { buildChild } from '../test/records.js';
import { getControl, getText, listRecords, openApp, tapControl } from './support/app.js';
import { expect, signIn, submitSignIn, test } from './support/backend.js';
import {
  advanceToNextPoll,
  createRemoteFamily,
  enterInvitationCode,
  openSettingsRow,
  readInvitationCode,
} from './support/family.js';

const seed = { children: [buildChild()] };

async function logDiaper(page) {
  await tapControl(page, 'Log diaper');
  await tapControl(page, 'Save wet diaper');
  await expect(getControl(page, 'Last diaper, Just now, Wet')).toBeVisible();
}

async function joinFromWelcome(page, backend, invitationCode) {
  await tapControl(page, 'I already have an account');
  await submitSignIn(page, backend);
  await tapControl(page, 'Join a family with a code');
  await enterInvitationCode(page, invitationCode);
  await tapControl(page, 'Join and share');
  await expect(getControl(page, 'Home', 'tab')).toBeVisible();
}

test('stops on an invited phone the sleep that the inviter started', async ({
  page,
  secondPage,
  backend,
}) => {
  await openApp(page, { apiUrl: backend.url, seed });
  await openApp(secondPage, { apiUrl: backend.url });
  await signIn(page, backend);
  await openSettingsRow(page, 'Family');
  await tapControl(page, 'Invite a caregiver');
  await joinFromWelcome(secondPage, backend, await readInvitationCode(page));
  await page.reload();

  await tapControl(page, 'Log sleep');
  await tapControl(page, 'Start timer');
  await advanceToNextPoll(secondPage);
  await tapControl(secondPage, 'Mia woke up');
  await advanceToNextPoll(page);

  await expect(getText(page, /^Woke up at/)).toBeVisible();
});

test('keeps the queue after a 401', async ({ page, context, backend }) => {
  await openApp(page, { apiUrl: backend.url, seed });
  const email = await signIn(page, backend);
  await context.setOffline(true);
  await logDiaper(page);
  await backend.database.query('DELETE FROM sessions');

  await context.setOffline(false);
  await expect(getText(page, 'Please sign in again')).toBeVisible();
  await tapControl(page, 'Close');
  await signIn(page, backend, email);

  expect(await pullRecords(await backend.createClient(email), 'entries')).toHaveLength(1);
});

test('keeps one child when both families logged the same one', async ({ page, backend }) => {
  const children = [buildChild({ id: randomUUID(), name: 'Amelia' })];
  const { invitationCode } = await createRemoteFamily(backend, { children });
  await openApp(page, { apiUrl: backend.url, seed });
  await logDiaper(page);
  await signIn(page, backend);
  await openSettingsRow(page, 'Family');
  await tapControl(page, 'Join a family with a code');
  await enterInvitationCode(page, invitationCode);

  await tapControl(page, 'Yes, as Amelia', 'radio');
  await tapControl(page, 'Join and share');

  await expect(getControl(page, 'Leave this family')).toBeVisible();
  expect(await listRecords(page, 'children')).toEqual(children);
  expect(await listRecords(page, 'entries')).toMatchObject([{ childId: children[0].id }]);
});

test('tells a removed member that the log is gone', async ({ page, backend }) => {
  const { client, invitationCode } = await createRemoteFamily(backend, seed);
  await openApp(page, { apiUrl: backend.url });
  await joinFromWelcome(page, backend, invitationCode);
  const { members } = (await client.get('/family')).body;

  await client.delete(`/family/members/${members[1].id}`);
  await advanceToNextPoll(page);

  await expect(getText(page, 'You’re no longer in that family')).toBeVisible();
  await tapControl(page, 'OK');
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('caches a photo on a second phone', async ({ page, secondPage, backend }) => {
  const photoBase64 = (await createImage().jpeg().toBuffer()).toString('base64');
  await openApp(page, { apiUrl: backend.url, seed: { children: [buildChild({ photoBase64 })] } });
  const email = await signIn(page, backend);
  await openApp(secondPage, { apiUrl: backend.url });
  await tapControl(secondPage, 'I already have an account');

  await submitSignIn(secondPage, backend, email);

  await expect(getControl(secondPage, /^Mia/, 'radio').locator('img')).toBeAttached();
});
