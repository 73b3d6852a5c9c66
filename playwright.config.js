import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium.js';

const PREVIEW_PORT = 8090;
const PREVIEW_DIRECTORY = 'dev/.expo/preview';
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

// PREVIEW_URL names a running preview. Without it, the preview is exported and served first.
const PREVIEW_URL = process.env.PREVIEW_URL;
const CRY_CORPUS_DIRECTORY = process.env.CRY_CORPUS_DIRECTORY;

const exportedPreview = {
  command: `node dev/expo.cjs export --platform web --no-minify --output-dir .expo/preview dev && node e2e/support/servePreview.js ${PREVIEW_DIRECTORY} ${PREVIEW_PORT}`,
  url: `http://127.0.0.1:${PREVIEW_PORT}`,
  timeout: 600_000,
};

const createScreenshotProject = (name, use) => ({
  name: `screenshots-${name}`,
  testDir: 'e2e/screenshots',
  // A share card is the same image in every theme and size.
  grepInvert: name === 'day' ? undefined : /share cards/,
  use: { screenshotDirectory: `screenshots/${name}`, ...use },
});

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: PREVIEW_URL ? undefined : exportedPreview,
  use: {
    baseURL: PREVIEW_URL ?? exportedPreview.url,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    viewport: LARGE_PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      // The tests in e2e/recordings play real recordings, which the repository does not hold.
      testIgnore: ['**/screenshots/**', ...(CRY_CORPUS_DIRECTORY ? [] : ['**/recordings/**'])],
    },
    createScreenshotProject('day', {}),
    createScreenshotProject('night', { colorScheme: 'dark' }),
    createScreenshotProject('day-small', { viewport: SMALL_PHONE }),
    createScreenshotProject('night-small', { viewport: SMALL_PHONE, colorScheme: 'dark' }),
    createScreenshotProject('large-text', { viewport: SMALL_PHONE, fontScale: 1.5 }),
  ],
});
