import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../src/domain/time.js';
import { buildChild } from '../../test/records.js';
import { deleteExpiredChatRows } from '../chat/cleanup.js';
import { askQuestion } from './support/chatRequests.js';
import { startChatServer } from './support/chatServer.js';
import {
  buildTombstone,
  createTwoMemberFamily,
  getLaterTime,
  pushRecords,
} from './support/fixtures.js';

const { api, modelServer } = await startChatServer();

const deleteChild = (client) =>
  pushRecords(client, 'children', [buildTombstone(buildChild(), getLaterTime(1))]);

function listPromptQuestions() {
  const { messages } = modelServer.requestBodies.at(-1);
  return messages.filter(({ role }) => role === 'user').map(({ content }) => content);
}

async function countTurns({ accountId }) {
  const { rowCount } = await api.database.query('SELECT FROM chat_turns WHERE account_id = $1', [
    accountId,
  ]);
  return rowCount;
}

test('puts the last three turns in the prompt', async () => {
  const client = await api.signIn();

  for (const text of ['Nap 1?', 'Nap 2?', 'Nap 3?', 'Nap 4?', 'Nap 5?']) {
    await askQuestion(client, { text });
  }

  assert.deepEqual(listPromptQuestions(), ['Nap 2?', 'Nap 3?', 'Nap 4?', 'Nap 5?']);
});

test('puts a turn with a fixed reply in the prompt', async () => {
  const client = await api.signIn();
  await askQuestion(client, { text: 'She fell off the bed' });

  await askQuestion(client, { text: 'Can she nap?' });

  assert.deepEqual(listPromptQuestions(), ['She fell off the bed', 'Can she nap?']);
});

test('omits turns about another child', async () => {
  const client = await api.signIn();
  await askQuestion(client, { childId: randomUUID() });

  await askQuestion(client, { text: 'Naps?' });

  assert.deepEqual(listPromptQuestions(), ['Naps?']);
});

test('omits turns of another member of the family', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  await askQuestion(inviter);

  await askQuestion(joiner, { text: 'Naps?' });

  assert.deepEqual(listPromptQuestions(), ['Naps?']);
});

test('omits turns after 24 hours', async () => {
  const client = await api.signIn();
  await askQuestion(client);
  api.clock.advanceTime(DAY_MS);

  await askQuestion(client, { text: 'Naps?' });

  assert.deepEqual(listPromptQuestions(), ['Naps?']);
});

test('the cleanup deletes only turns older than 24 hours', async () => {
  const client = await api.signIn();
  await askQuestion(client);
  api.clock.advanceTime(DAY_MS);
  await askQuestion(client);

  await deleteExpiredChatRows(api.database, api.clock.now());

  assert.equal(await countTurns(client), 1);
});

test('deleting a child deletes the turns of every member', async () => {
  const { inviter, joiner } = await createTwoMemberFamily(api);
  await askQuestion(joiner);

  await deleteChild(inviter);

  assert.equal(await countTurns(joiner), 0);
});

test('another family’s tombstone with the same id deletes no turn', async () => {
  const client = await api.signIn();
  await askQuestion(client);

  await deleteChild(await api.signIn());

  assert.equal(await countTurns(client), 1);
});

test('stores no turn about a deleted child', async () => {
  const client = await api.signIn();
  await deleteChild(client);

  await askQuestion(client);

  assert.equal(await countTurns(client), 0);
});

test('leaving a family deletes the account’s turns', async () => {
  const { joiner } = await createTwoMemberFamily(api);
  await askQuestion(joiner);

  await joiner.delete(`/family/members/${joiner.accountId}`);

  assert.equal(await countTurns(joiner), 0);
});

test('deleting the account deletes its turns', async () => {
  const client = await api.signIn();
  await askQuestion(client);

  await client.delete('/account');

  assert.equal(await countTurns(client), 0);
});
