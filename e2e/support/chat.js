import { askQuestions } from '../../server/__tests__/support/chatRequests.js';
import { createSampleSeed, getControl, openApp, openTab, tapControl } from './app.js';
import { test as backendTest, expect, submitSignIn } from './backend.js';

export { expect };

export const test = backendTest.extend({
  async page({ page, backend }, provide) {
    backend.modelServer.setMode('normal');
    await provide(page);
  },
});

export const getQuestionInput = (page) => getControl(page, 'Your question', 'textbox');

export const getConversation = (page) => getControl(page, 'Conversation', 'log');

export const setOnline = (page, isOnline) =>
  page.evaluate((value) => window.fennletServices.network.setOnline(value), isOnline);

/** Opens the Ask tab, signs in from it, and returns the address. */
export async function openChat(page, backend, seed = createSampleSeed({ dayCount: 3 })) {
  await openApp(page, { apiUrl: backend.url, seed });
  await openTab(page, 'Ask');
  await tapControl(page, 'Sign in to ask');
  const email = await submitSignIn(page, backend);
  await expect(getQuestionInput(page)).toBeEditable();
  return email;
}

export async function sendQuestion(page, text) {
  await getQuestionInput(page).fill(text);
  await tapControl(page, 'Send');
}

/** Uses part of the account's daily limit, as a second phone would. */
export async function consumeDailyQuota(backend, email, messageCount) {
  expect(await askQuestions(await backend.createClient(email), messageCount)).toBe(messageCount);
}
