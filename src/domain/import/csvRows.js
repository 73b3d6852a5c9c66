import Papa from 'papaparse';

const CHUNK_LENGTH = 64 * 1024;

// papaparse recognizes a quoted cell only if the quote directly follows the delimiter.
const PADDED_QUOTE_PATTERN = /[,;] +"/;
const QUOTED_CELL_PATTERN = /(^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;

/** Removes a byte order mark, unifies line ends and removes spaces before quoted cells. */
export function normalizeCsv(text) {
  const unifiedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  return PADDED_QUOTE_PATTERN.test(unifiedText)
    ? unifiedText.replace(QUOTED_CELL_PATTERN, '$1$2')
    : unifiedText;
}

export const parseCsvLine = (line, delimiter) => Papa.parse(line, { delimiter }).data[0] ?? [];

/**
 * Parses normalized `text` one chunk at a time. Yields `{ rows, progress }`, where each row is
 * `{ cells, hasInvalidQuotes }` and `progress` is between 0 and 1.
 */
export function* iterateCsvChunks(text, delimiter) {
  let pausedChunk = null;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk: (result, parser) => {
      parser.pause();
      pausedChunk = { ...result, parser };
    },
  });

  while (pausedChunk) {
    const { data, errors, meta, parser } = pausedChunk;
    const invalidIndexes = new Set(errors.map((error) => error.row));
    const rows = data.map((cells, index) => ({
      cells,
      hasInvalidQuotes: invalidIndexes.has(index),
    }));
    yield { rows, progress: meta.cursor / text.length };
    pausedChunk = null;
    parser.resume();
  }
}
