import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS } from '../../src/domain/time.js';
import { buildChild, buildEntry } from '../../test/records.js';
import {
  buildMilestone,
  createInvitationCode,
  createTwoMemberFamily,
  joinFamily,
  pullRecords,
  pushRecords,
  signInAccounts,
  uploadPhoto,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const api = await startTestServer();
after(() => api.close());

/** Creates two families that each have one child. */
async function createTwoFamilies(familyChildFields) {
  const [inviter, joiner] = await signInAccounts(api, 2);
  const ownChild = buildChild({ photoUri: await uploadPhoto(joiner) });
  const familyChild = buildChild({ id: randomUUID(), name: 'Amelia', ...familyChildFields });
  await pushRecords(joiner, 'children', [ownChild]);
  await pushRecords(inviter, 'children', [familyChild]);
  const childMerges = [{ ownChildId: ownChild.id, familyChildId: familyChild.id }];
  return { inviter, joiner, ownChild, familyChild, childMerges };
}

test("delivers the joiner's records in the inviter's incremental pull", async () => {
  const { inviter, joiner, ownChild } = await createTwoFamilies();
  const { revision } = (await inviter.get('/children')).body;

  await joinFamily({ inviter, joiner });

  const { body } = await inviter.get(`/children?sinceRevision=${revision}`);
  assert.deepEqual(body.records, [ownChild]);
});

test("serves the joiner's photos to the inviter", async () => {
  const { inviter, joiner, ownChild } = await createTwoFamilies();

  await joinFamily({ inviter, joiner });

  assert.equal((await inviter.get(ownChild.photoUri)).status, 200);
});

test('previews the children with the same birth date', async () => {
  const { inviter, joiner, familyChild } = await createTwoFamilies();
  const sibling = buildChild({ id: randomUUID(), birthDate: '2023-05-01' });
  await pushRecords(inviter, 'children', [sibling]);
  const code = await createInvitationCode(inviter);

  const { body } = await joiner.post('/family/invitations/preview', { code });

  const expectedChild = { id: familyChild.id, name: 'Amelia', birthDate: familyChild.birthDate };
  assert.deepEqual(body.childMatches[0].familyChildren, [expectedChild]);
});

test("moves the entries of a merged child to the family's child", async () => {
  const { inviter, joiner, familyChild, childMerges } = await createTwoFamilies();
  const entry = buildEntry();
  await pushRecords(joiner, 'entries', [entry]);

  await joinFamily({ inviter, joiner, childMerges });

  assert.deepEqual(await pullRecords(inviter, 'entries'), [{ ...entry, childId: familyChild.id }]);
});

test("leaves one child, with the joiner's photo, after a merge", async () => {
  const { inviter, joiner, ownChild, childMerges } = await createTwoFamilies();

  await joinFamily({ inviter, joiner, childMerges });

  const children = await pullRecords(joiner, 'children');
  const summaries = children.map(({ name, photoUri }) => ({ name, photoUri }));
  assert.deepEqual(summaries, [{ name: 'Amelia', photoUri: ownChild.photoUri }]);
});

test("keeps the note of a merged child's birth milestone as an ordinary milestone", async () => {
  const { inviter, joiner, childMerges } = await createTwoFamilies();
  await pushRecords(joiner, 'milestones', [buildMilestone({ isBirth: true, note: '3.4 kg' })]);

  await joinFamily({ inviter, joiner, childMerges });

  const [{ note, isBirth }] = await pullRecords(inviter, 'milestones');
  assert.deepEqual({ note, isBirth }, { note: '3.4 kg', isBirth: false });
});

test('rolls the join back when merged children have different birth dates', async () => {
  const { inviter, joiner, childMerges } = await createTwoFamilies({ birthDate: '2024-01-01' });

  const { body } = await joinFamily({ inviter, joiner, childMerges });

  assert.equal(body.error.code, 'invalid_child_merge');
  assert.equal((await joiner.get('/family')).body.familyId, joiner.familyId);
});

test('accepts a code typed in lowercase with a hyphen', async () => {
  const [inviter, joiner] = await signInAccounts(api, 2);
  const code = (await createInvitationCode(inviter)).toLowerCase();

  const { body } = await joiner.post('/family/members', {
    code: ` ${code.slice(0, 4)}-${code.slice(4)} `,
  });

  assert.deepEqual(body, { familyId: inviter.familyId });
});

test('accepts a code once under concurrent requests', async () => {
  const [inviter, ...joiners] = await signInAccounts(api, 4);
  const code = await createInvitationCode(inviter);

  const responses = await Promise.all(
    joiners.map((joiner) => joiner.post('/family/members', { code })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('forms one family when two accounts join each other concurrently', async () => {
  const [first, second] = await signInAccounts(api, 2);
  const [firstCode, secondCode] = await Promise.all([first, second].map(createInvitationCode));

  await Promise.all([
    first.post('/family/members', { code: secondCode }),
    second.post('/family/members', { code: firstCode }),
  ]);

  assert.equal((await first.get('/family')).body.members.length, 2);
});

test('rejects a code after 24 hours', async () => {
  const [inviter, joiner] = await signInAccounts(api, 2);
  const code = await createInvitationCode(inviter);
  api.clock.advanceTime(DAY_MS);

  const { body } = await joiner.post('/family/members', { code });

  assert.equal(body.error.code, 'invalid_invitation');
});

test('refuses the correct code after 10 attempts in an hour', async () => {
  const [inviter, joiner] = await signInAccounts(api, 2);
  const previewIncorrectCode = () =>
    joiner.post('/family/invitations/preview', { code: '00000000' });
  await Promise.all(Array.from({ length: 10 }, previewIncorrectCode));

  const { status } = await joinFamily({ inviter, joiner });

  assert.equal(status, 429);
});

test('refuses a joiner whose family has another member', async () => {
  const { joiner } = await createTwoMemberFamily(api);

  const { body } = await joinFamily({ inviter: await api.signIn(), joiner });

  assert.equal(body.error.code, 'family_not_empty');
});

test("refuses the account's own code", async () => {
  const account = await api.signIn();

  const { body } = await joinFamily({ inviter: account, joiner: account });

  assert.equal(body.error.code, 'already_member');
});
