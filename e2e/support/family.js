import { createInvitationCode, pushRecords } from '../../server/__tests__/support/fixtures.js';
import { getControl, getText, tapControl } from './app.js';

/** Creates an account on the server with `records` by collection. */
export async function createRemoteFamily(backend, { email, ...records }) {
  const client = await backend.createClient(email);
  for (const [collection, collectionRecords] of Object.entries(records)) {
    await pushRecords(client, collection, collectionRecords);
  }
  return { client, invitationCode: await createInvitationCode(client) };
}

/** Opens the Account or Family row of Settings, from Home. */
export async function openSettingsRow(page, title) {
  await tapControl(page, 'Settings');
  await tapControl(page, new RegExp(`^${title},`));
}

export const readInvitationCode = (page) => getText(page, /^\w{4}-\w{4}$/).innerText();

export async function enterInvitationCode(page, code) {
  await getControl(page, 'Invitation code', 'textbox').fill(code);
  await tapControl(page, 'Continue');
}

/** Advances the page's clock past the next poll. */
export const advanceToNextPoll = (page) => page.clock.fastForward(15_000);
