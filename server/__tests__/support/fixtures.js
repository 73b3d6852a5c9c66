import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { buildRead } from '../../../test/careLogs.js';
import { buildChild, buildEntry, CHILD_ID } from '../../../test/records.js';

/** Returns an instant `minutes` after the builders' default `updatedAt`. */
export const getLaterTime = (minutes) => new Date(Date.UTC(2026, 0, 1, 0, minutes)).toISOString();

export const buildMilestone = (fields) => ({
  id: randomUUID(),
  childId: CHILD_ID,
  kind: 'custom',
  title: 'First bath',
  date: '2025-11-14',
  isBirth: false,
  updatedAt: getLaterTime(0),
  ...fields,
});

export const RECORD_BUILDERS = {
  children: buildChild,
  entries: buildEntry,
  milestones: buildMilestone,
  reads: buildRead,
};

export const buildTombstone = ({ id, childId }, updatedAt) => ({
  id,
  ...(childId && { childId }),
  updatedAt,
  deletedAt: updatedAt,
});

export async function pushRecords(client, collection, records) {
  const { status, body } = await client.put(`/${collection}`, { records });
  assert.deepEqual({ status, body }, { status: 200, body: { rejectedRecords: [] } });
}

export async function pullRecords(client, collection) {
  const records = [];
  let page = { revision: 0, hasMore: true };
  while (page.hasMore) {
    page = (await client.get(`/${collection}?sinceRevision=${page.revision}`)).body;
    records.push(...page.records);
  }
  return records;
}

export const createImage = ({ width = 40, height = 30 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'pink' } });

export function uploadFile(client, bytes, fieldName = 'file') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return client.post('/media', form);
}

/** Uploads a small JPEG and returns its URL. */
export async function uploadPhoto(client) {
  const { body } = await uploadFile(client, await createImage().jpeg().toBuffer());
  return body.url;
}

export const createInvitationCode = async (inviter) =>
  (await inviter.post('/family/invitations')).body.code;

export async function joinFamily({ inviter, joiner, childMerges }) {
  return joiner.post('/family/members', { code: await createInvitationCode(inviter), childMerges });
}

/** Signs in `accountCount` accounts, each with a family of its own. */
export const signInAccounts = (api, accountCount) =>
  Promise.all(Array.from({ length: accountCount }, () => api.signIn()));

export async function createTwoMemberFamily(api) {
  const [inviter, joiner] = await signInAccounts(api, 2);
  await joinFamily({ inviter, joiner });
  return { inviter, joiner };
}
