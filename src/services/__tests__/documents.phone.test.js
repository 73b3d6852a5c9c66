import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createDocuments } from '../documents.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const documents = createDocuments();

async function writeCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  await file.write(text);
  return file.uri;
}

describe('pickFiles', () => {
  async function pickCachedFile() {
    const uri = await writeCacheFile('3f2a.csv', 'Baby,Time');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Mia_sleep.csv', uri }],
    });
    const [file] = await documents.pickFiles();
    return { file, uri };
  }

  test('allows several files of any type', async () => {
    await pickCachedFile();
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
  });

  test('measures a file whose provider gives no size', async () => {
    const { file } = await pickCachedFile();
    expect(file).toMatchObject({ fileName: 'Mia_sleep.csv', sizeBytes: 9 });
  });

  test('reads the cached copy', async () => {
    const { file } = await pickCachedFile();
    expect(await file.readText()).toBe('Baby,Time');
  });

  test('deletes the cached copy on release', async () => {
    const { file, uri } = await pickCachedFile();
    file.release();
    expect(new File(uri).exists).toBe(false);
  });

  test('resolves to no files when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await documents.pickFiles()).toEqual([]);
  });
});

describe('writeTextFile', () => {
  test('writes the text', async () => {
    const uri = await documents.writeTextFile({ fileName: 'Mia-log.csv', text: 'café' });
    expect(await new File(uri).text()).toBe('café');
  });

  test('deletes the previous output file', async () => {
    const previousUri = await documents.writeTextFile({ fileName: 'Mia-log.csv', text: 'a' });
    await documents.writeTextFile({ fileName: 'Leo-log.csv', text: 'b' });
    expect(new File(previousUri).exists).toBe(false);
  });
});

describe('printPdf', () => {
  async function printReport() {
    printToFileAsync.mockResolvedValue({ uri: await writeCacheFile('9c1d.pdf', '%PDF') });
    return documents.printPdf({ fileName: 'Mia-report.pdf', html: '<p>Mia</p>', marginPoints: 40 });
  }

  test('passes the page options of both platforms', async () => {
    await printReport();
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Mia</p>',
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  });

  test('moves the PDF to fileName', async () => {
    const file = new File(await printReport());
    expect([file.name, await file.text()]).toEqual(['Mia-report.pdf', '%PDF']);
  });
});
