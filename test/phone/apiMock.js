import axios from 'axios';

export const EMAIL = 'parent@example.com';
export const INVITATION_CODE = 'ABCD2345';
export const REPLY_TEXT = 'Short naps are common at this age.';
export const SESSION_TOKEN = 'session-token';

const FAMILY_ID = '99999999-9999-4999-8999-999999999999';
const MEMBER = {
  id: 1,
  email: EMAIL,
  joinedAt: '2026-01-01T00:00:00.000Z',
  isCurrentAccount: true,
};

// The bodies of docs/api.md for a new account.
const RESPONSE_BODIES = [
  [/^post \/auth\/code$/, ''],
  [/^post \/auth\/verify$/, { token: SESSION_TOKEN, familyId: FAMILY_ID }],
  [/^get \/family$/, { familyId: FAMILY_ID, members: [MEMBER], recordCount: 0, transfer: null }],
  [/^post \/family\/invitations$/, { code: INVITATION_CODE }],
  [/^post \/family\/invitations\/preview$/, { inviterEmail: 'sam@example.com', childMatches: [] }],
  [/^get \/(children|entries|reads|milestones)$/, { records: [], revision: 0, hasMore: false }],
  [/^put \/(children|entries|reads|milestones)$/, { rejectedRecords: [] }],
  [/^post \/chat$/, { text: REPLY_TEXT }],
];

/** Replaces axios's transport, so that no request opens a socket. */
export const sendRequest = jest.fn(async (config) => {
  const route = `${config.method} ${config.url}`;
  const [, data] = RESPONSE_BODIES.find(([pattern]) => pattern.test(route));
  return { config, data, status: 200, headers: {} };
});

axios.defaults.adapter = sendRequest;
