import { buildDevelopmentServer } from '../../dev/server/buildDevelopmentServer.js';
import { createTemporaryDatabase } from '../../dev/server/postgres.js';
import { createEmail, signInClient } from '../../server/__tests__/support/apiClient.js';
import { getControl, tapControl } from './app.js';
import { test as appTest, expect } from './test.js';

export { expect };

/** Adds `backend`, the development server on a temporary database. Pass `backend.url` as `apiUrl`. */
export const test = appTest.extend({
  backend: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const temporaryDatabase = await createTemporaryDatabase();
      const { server, ...parts } = await buildDevelopmentServer({
        environment: { DATABASE_URL: temporaryDatabase.url, LOG_LEVEL: 'silent' },
      });
      const url = await server.listen({ host: '127.0.0.1', port: 0 });
      const createClient = (email) => signInClient(url, parts.mailSink, { email });
      await provide({ ...parts, url, createClient });
      server.server.closeAllConnections();
      await server.close();
      await temporaryDatabase.drop();
    },
    { scope: 'worker' },
  ],

  // Every test signs in from the same IP address, so each starts with unused rate limits.
  async page({ page, backend }, provide) {
    await backend.database.query('DELETE FROM rate_limits');
    await provide(page);
  },

  /** A second phone, in its own browser context. */
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    const secondPage = await context.newPage();
    await provide(secondPage);
    expect(await secondPage.pageErrors()).toEqual([]);
    await context.close();
  },
});

export async function requestCode(page, email) {
  await getControl(page, 'Email', 'textbox').fill(email);
  await tapControl(page, 'Email me a code');
  await expect(getControl(page, '6-digit code', 'textbox')).toBeVisible();
}

/** Completes the sign-in screen that is open, and returns the address. */
export async function submitSignIn(page, backend, email = createEmail()) {
  await requestCode(page, email);
  await getControl(page, '6-digit code', 'textbox').fill(backend.mailSink.getLastCode(email));
  return email;
}

/** Signs in through Settings, from Home and back to it, and returns the address. */
export async function signIn(page, backend, email) {
  await tapControl(page, 'Settings');
  await tapControl(page, /^Sign in/);
  const signedInEmail = await submitSignIn(page, backend, email);
  await expect(getControl(page, 'Account, Up to date')).toBeVisible();
  await tapControl(page, 'Back');
  return signedInEmail;
}
