import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildChild, buildEntry } from '../../test/records.js';
import { upsertRecords } from '../repositories/records.js';
import {
  createInvitationCode,
  createTwoMemberFamily,
  pullRecords,
  pushRecords,
  uploadPhoto,
} from './support/fixtures.js';
import { dumpDatabase, startTestServer } from './support/testServer.js';

const api = await startTestServer();
after(() => api.close());

const removeMember = (client, member) => client.delete(`/family/members/${member.accountId}`);

test('lists the members in the order they joined', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);

  const { members } = (await joiner.get('/family')).body;

  assert.deepEqual(
    members.map(({ email, isCurrentAccount }) => ({ email, isCurrentAccount })),
    [
      { email: inviter.email, isCurrentAccount: false },
      { email: joiner.email, isCurrentAccount: true },
    ],
  );
});

test("ends a removed member's access at once", async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  const photoUri = await uploadPhoto(joiner);
  await pushRecords(joiner, 'children', [buildChild({ photoUri })]);

  await removeMember(inviter, joiner);

  assert.deepEqual(await pullRecords(joiner, 'children'), []);
  assert.equal((await joiner.get(photoUri)).status, 404);
});

test('refuses a write that was authenticated before the removal', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  const account = { id: joiner.accountId, familyId: inviter.familyId };
  await removeMember(inviter, joiner);

  const write = upsertRecords(api.database, {
    account,
    collection: 'entries',
    records: [buildEntry()],
  });

  await assert.rejects(write, { code: 'family_changed' });
  assert.deepEqual(await pullRecords(inviter, 'entries'), []);
});

test('revokes the invitation codes that a removed member may know', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  const code = await createInvitationCode(joiner);
  await removeMember(inviter, joiner);

  const { status } = await joiner.post('/family/members', { code });

  assert.equal(status, 400);
});

test('keeps the records in the family when their author leaves', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  await pushRecords(joiner, 'children', [buildChild()]);

  const { status } = await removeMember(joiner, joiner);

  assert.equal(status, 204);
  assert.deepEqual(await pullRecords(inviter, 'children'), [buildChild()]);
});

test('refuses to let the sole member leave', async () => {
  const account = await api.signIn();

  const { body } = await removeMember(account, account);

  assert.equal(body.error.code, 'last_member');
});

test("keeps the family's records when one of two accounts is deleted", async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  await pushRecords(inviter, 'children', [buildChild()]);

  const { status } = await inviter.delete('/account');

  assert.equal(status, 204);
  assert.deepEqual(await pullRecords(joiner, 'children'), [buildChild()]);
});

test('leaves no row of a family whose accounts are deleted concurrently', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  await pushRecords(inviter, 'children', [buildChild({ photoUri: await uploadPhoto(inviter) })]);
  await createInvitationCode(inviter);

  await Promise.all([inviter.delete('/account'), joiner.delete('/account')]);

  const dump = await dumpDatabase(api.database);
  const identifiers = [inviter, joiner].flatMap(({ familyId, accountId, email }) => [
    familyId,
    accountId,
    email,
  ]);
  assert.deepEqual(
    identifiers.filter((identifier) => dump.includes(identifier)),
    [],
  );
});
