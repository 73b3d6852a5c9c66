// The columns and words of Fennlet's own CSV, shared by the export and its import adapter.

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

export const TYPE_WORDS = {
  breast: 'Breast',
  bottle: 'Bottle',
  sleep: 'Sleep',
  diaper: 'Diaper',
  solids: 'Solids',
  pumping: 'Pumping',
  temperature: 'Temperature',
};
export const SIDE_WORDS = { left: 'Left', right: 'Right', both: 'Both' };
export const MILK_WORDS = { breastmilk: 'Breast milk', formula: 'Formula' };
export const DIAPER_WORDS = { wet: 'Wet', dirty: 'Dirty', mixed: 'Mixed' };

// A spreadsheet evaluates a cell that starts with one of these signs, also in full width.
// Text that already has apostrophes before the sign gets one more, so unescaping is exact.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

export const escapeFormula = (text) => (FORMULA_PATTERN.test(text) ? `'${text}` : text);

export const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
