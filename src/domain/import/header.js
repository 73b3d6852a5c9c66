const UNIT_SUFFIX_PATTERN = /^(.*)\(([^()]*)\)\s*$/;

/** Reduces a column name or keyword to lowercase letters and digits: "Breast Milk." is "breastmilk". */
export const normalizeKeyword = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Indexes a header row. "Amount (ml)" is found by that name and also by "Amount". */
export function createHeader(cells) {
  const columns = cells.map((cell, index) => {
    const [, baseName = cell, unit = ''] = UNIT_SUFFIX_PATTERN.exec(cell.normalize('NFKC')) ?? [];
    return { index, unit, key: normalizeKeyword(cell), baseKey: normalizeKeyword(baseName) };
  });
  const columnCache = new Map();

  /** Returns `{ index, unit }`, or null. */
  function findColumn(name) {
    let column = columnCache.get(name);
    if (column === undefined) {
      const key = normalizeKeyword(name);
      column =
        columns.find((candidate) => candidate.key === key) ??
        columns.find((candidate) => candidate.baseKey === key) ??
        null;
      columnCache.set(name, column);
    }
    return column;
  }

  return {
    cellCount: cells.length,
    namedColumnCount: columns.filter((column) => column.key).length,
    findColumn,
    hasColumn: (name) => findColumn(name) !== null,
  };
}
