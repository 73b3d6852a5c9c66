import { pickBrowserFiles } from './browserFilePicker.js';

const createBlobUri = (text, type) => URL.createObjectURL(new Blob([text], { type }));

const toPickedFile = (file) => ({
  fileName: file.name,
  sizeBytes: file.size,
  readText: () => file.text(),
  release() {},
});

/** A page cannot create a PDF, so `printPdf` resolves to the HTML, which the browser can print. */
export const createBrowserDocuments = () => ({
  pickFiles: async () => (await pickBrowserFiles({ accept: '', multiple: true })).map(toPickedFile),
  writeTextFile: async ({ text }) => createBlobUri(text, 'text/csv'),
  printPdf: async ({ html }) => createBlobUri(html, 'text/html'),
  deleteOutputFiles() {},
});
