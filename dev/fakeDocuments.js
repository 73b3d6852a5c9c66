/** Returns a file as `documents.pickFiles` does. */
export const createFakePickedFile = (fileName, text) => ({
  fileName,
  sizeBytes: text.length,
  readText: async () => text,
  release() {},
});

/** `pickFiles` resolves to `filesToPick`. `outputFiles` maps each URI to its text or HTML. */
export function createFakeDocuments() {
  const outputFiles = new Map();

  async function writeTextFile({ fileName, text }) {
    const uri = `file:///cache/${fileName}`;
    outputFiles.set(uri, text);
    return uri;
  }

  const documents = {
    filesToPick: [],
    outputFiles,
    pickFiles: async () => documents.filesToPick,
    writeTextFile,
    printPdf: ({ fileName, html }) => writeTextFile({ fileName, text: html }),
    deleteOutputFiles: () => outputFiles.clear(),
  };
  return documents;
}
