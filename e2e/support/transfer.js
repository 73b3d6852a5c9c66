import { readFileSync } from 'node:fs';
import { readImportFixture } from '../../test/importFiles.js';
import { openApp, openTab, tapControl } from './app.js';

export const createFile = (name, text) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export const createFixtureFile = (name) => createFile(name, readImportFixture(name));

/** Needs both questions: it has two children and only ambiguous dates. */
export const TWINS_FILE = createFile(
  'Twins_diaper.csv',
  'Baby,Time,Status,Note\nMia Rose,11/12/25 9:10 AM,Wet,\nLeo James,11/12/25 9:20 AM,Dirty,',
);

/** `rowTitle` is the start of the screen's row in Settings. */
export async function openTransferScreen(page, rowTitle, appOptions) {
  await openApp(page, appOptions);
  await tapControl(page, 'Settings');
  await tapControl(page, new RegExp(`^${rowTitle}`));
}

export async function openWeekView(page, appOptions) {
  await openApp(page, appOptions);
  await openTab(page, 'Day');
  await tapControl(page, 'Week', 'radio');
}

export async function chooseFiles(page, ...files) {
  const chooserEvent = page.waitForEvent('filechooser');
  await tapControl(page, /^Choose (other )?files/);
  await (await chooserEvent).setFiles(files);
}

/** Taps a share button and resolves to the text of the file that the preview downloads. */
export async function readSharedFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await tapControl(page, buttonName);
  return readFileSync(await (await downloadEvent).path(), 'utf8');
}

/** Makes a method of one of the app's services reject from now on. */
export const failServiceMethod = (page, serviceName, methodName) =>
  page.evaluate(
    ([service, method]) => {
      window.fennletServices[service][method] = () => Promise.reject(new Error(`${method} failed`));
    },
    [serviceName, methodName],
  );
