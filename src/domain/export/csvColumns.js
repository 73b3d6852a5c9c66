// The columns and escaping of Fennlet's own CSV, shared by the export and its import adapter.

export const COLUMNS = {
  childName: 'Child',
  type: 'Type',
  start: 'Start',
  end: 'End',
  duration: 'Duration (min)',
  side: 'Side',
  amount: 'Amount (ml)',
  milk: 'Milk',
  diaper: 'Diaper',
  food: 'Food',
  temperature: 'Temperature (°C)',
  note: 'Note',
  exactStart: 'Exact start',
  exactEnd: 'Exact end',
  entryId: 'Entry ID',
  childId: 'Child ID',
};

// A spreadsheet evaluates a cell that starts with one of these signs, also in full width.
// Text that already has apostrophes before the sign gets one more, so unescaping is exact.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

export const escapeFormula = (text) => (FORMULA_PATTERN.test(text) ? `'${text}` : text);

export const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
