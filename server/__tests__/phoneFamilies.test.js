import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildChild, buildEntry, CHILD_ID } from '../../test/records.js';
import {
  createNetworkError,
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
  syncInOrder,
} from './support/phone.js';
import { startTestServer } from './support/testServer.js';

const FAMILY_CHILD_ID = randomUUID();
const CHILD_MERGES = [{ ownChildId: CHILD_ID, familyChildId: FAMILY_CHILD_ID }];

const api = await startTestServer();
after(() => api.close());

const listChildNames = (phone) =>
  phone
    .getStore('childStore')
    .children.map(({ name }) => name)
    .sort();
const countServerRecords = async (phone) =>
  (await phone.services.api.get('/family')).data.recordCount;

/** The phone has synced two records: the child and its Born milestone. */
async function launchPhoneWithChild(child = buildChild()) {
  const phone = await launchSignedInPhone(api);
  await phone.getStore('childStore').addChild(child);
  await phone.sync();
  return phone;
}

const launchInviter = () =>
  launchPhoneWithChild(buildChild({ id: FAMILY_CHILD_ID, name: 'Amelia' }));

test('uploads the phone’s records at the first sign-in', async () => {
  const phone = await launchPhone(api);
  await phone.getStore('childStore').addChild(buildChild());

  await phone.signIn();
  await phone.sync();

  assert.equal(await countServerRecords(phone), 2);
});

test('uploads nothing of the previous family after signing in to another', async () => {
  const phone = await launchPhoneWithChild();
  await phone.saveRecord('entries', buildEntry());
  await phone.getStore('accountStore').signOut();

  await phone.signIn();
  await phone.sync();

  assert.deepEqual([await countServerRecords(phone), listChildNames(phone)], [0, []]);
});

test('restores the log after it was deleted from this phone only', async () => {
  const phone = await launchPhoneWithChild();
  await phone.getStore('resetStore').deleteAllData();

  await phone.signIn(phone.email);
  await phone.sync();

  assert.deepEqual(listChildNames(phone), ['Mia']);
});

test('uploads a log started after Delete all data to any account', async () => {
  const phone = await launchPhoneWithChild();
  await phone.getStore('resetStore').deleteAllData({ includesAccount: true });
  await phone.getStore('childStore').addChild(buildChild({ id: randomUUID(), name: 'Noah' }));

  await phone.signIn();
  await phone.sync();

  assert.equal(await countServerRecords(phone), 2);
});

test('uploads a log started after signing out of an empty account', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.sync();
  await phone.getStore('accountStore').signOut();
  await phone.getStore('childStore').addChild(buildChild());

  await phone.signIn();
  await phone.sync();

  assert.equal(await countServerRecords(phone), 2);
});

test('shows both families’ children on both phones after a join', async () => {
  const [inviter, joiner] = await Promise.all([launchInviter(), launchPhoneWithChild()]);

  await joiner.joinFamily(inviter);
  await inviter.sync();

  assert.deepEqual(listChildNames(inviter), ['Amelia', 'Mia']);
  assert.deepEqual(listChildNames(joiner), ['Amelia', 'Mia']);
});

test('completes a join whose response was lost', async () => {
  const [inviter, joiner] = await Promise.all([launchInviter(), launchPhoneWithChild()]);
  joiner.handleRequest = async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.url === '/family/members') throw createNetworkError();
    return response;
  };
  await assert.rejects(joiner.joinFamily(inviter, CHILD_MERGES));

  await joiner.sync();

  assert.deepEqual(listChildNames(joiner), ['Amelia']);
  assert.equal(joiner.getStore('syncStore').hasRemovalNotice, false);
});

test('moves the chat of a merged child to the family’s child', async () => {
  const [inviter, joiner] = await Promise.all([launchInviter(), launchPhoneWithChild()]);
  const message = { id: randomUUID(), childId: CHILD_ID, role: 'user', text: 'Hi', status: 'sent' };
  await joiner.saveRecord('messages', { ...message, at: new Date().toISOString() });

  await joiner.joinFamily(inviter, CHILD_MERGES);

  assert.equal((await joiner.listRecords('messages', { childId: FAMILY_CHILD_ID })).length, 1);
});

test('delivers the offline writes of the joiner’s other phone to the merged child', async () => {
  const inviter = await launchInviter();
  const [joiner, offlinePhone] = await launchPhonePair(api, buildChild());
  const deletedEntry = await offlinePhone.saveRecord('entries', buildEntry());
  await offlinePhone.sync();
  await offlinePhone.getStore('entryStore').deleteEntry(deletedEntry);
  const addedEntry = await offlinePhone.saveRecord('entries', buildEntry());
  await joiner.joinFamily(inviter, CHILD_MERGES);

  await syncInOrder(offlinePhone, inviter);

  for (const phone of [offlinePhone, inviter]) {
    const entries = await phone.listRecords('entries', { childId: FAMILY_CHILD_ID });
    assert.deepEqual(
      entries.map(({ id }) => id),
      [addedEntry.id],
    );
  }
});

test('keeps the records of a signed-out phone whose account has joined a family', async () => {
  const [joiner, signedOutPhone] = await launchPhonePair(api, buildChild());
  await signedOutPhone.getStore('accountStore').signOut();
  await joiner.joinFamily(await launchInviter());

  const session = await signedOutPhone.verifyEmail(joiner.email);

  assert.equal(session.replacesRecords, false);
});

async function launchRemovedPhone() {
  const [inviter, phone] = await Promise.all([launchInviter(), launchSignedInPhone(api)]);
  await phone.joinFamily(inviter);
  await inviter.getStore('familyStore').refreshMembers();
  const { members, removeMember } = inviter.getStore('familyStore');
  await removeMember(members[1].id);
  return phone;
}

test('leaves a removed member none of the family’s records', async () => {
  const phone = await launchRemovedPhone();
  await phone.getStore('childStore').updateChild(FAMILY_CHILD_ID, { name: 'Millie' });

  await phone.sync();

  assert.deepEqual([listChildNames(phone), await countServerRecords(phone)], [[], 0]);
});

test('keeps the removal notice across a relaunch', async () => {
  const phone = await launchRemovedPhone();
  await phone.sync();

  await phone.relaunch();
  await phone.sync();

  assert.equal(phone.getStore('syncStore').hasRemovalNotice, true);
});
