import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

const OUTPUT_DIRECTORY_NAME = 'exports';

function deleteOutputFiles() {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

// On Android the receiving app can read a file after the share sheet closes, so a file is
// deleted only when the next one is created.
function createOutputFile(fileName) {
  deleteOutputFiles();
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

function toPickedFile({ name, uri }) {
  const cachedCopy = new File(uri);
  return {
    fileName: name,
    // An Android document provider may omit the asset's size.
    sizeBytes: cachedCopy.size,
    readText: () => cachedCopy.text(),
    release: () => cachedCopy.delete(),
  };
}

export function createDocuments() {
  return {
    /** Resolves to `[{ fileName, sizeBytes, readText(), release() }]`, empty if cancelled. */
    async pickFiles() {
      // Providers report many MIME types for CSV, and a zip must be selectable to get its message.
      const result = await getDocumentAsync({
        type: '*/*',
        multiple: true,
        copyToCacheDirectory: true,
      });
      return result.canceled ? [] : result.assets.map(toPickedFile);
    },

    /** Writes UTF-8 to the cache directory and resolves to the file's URI. */
    async writeTextFile({ fileName, text }) {
      const file = createOutputFile(fileName);
      await file.write(text);
      return file.uri;
    },

    /** Resolves to the PDF's URI. iOS applies `marginPoints`; Android applies the `@page` rule. */
    async printPdf({ fileName, html, marginPoints }) {
      const margins = {
        top: marginPoints,
        right: marginPoints,
        bottom: marginPoints,
        left: marginPoints,
      };
      // Without textZoom, Android scales the page's text by the system font size.
      const { uri } = await printToFileAsync({ html, margins, textZoom: 100 });
      // expo-print names the file with a UUID, which the recipient would see.
      const file = createOutputFile(fileName);
      await new File(uri).move(file);
      return file.uri;
    },

    deleteOutputFiles,
  };
}
