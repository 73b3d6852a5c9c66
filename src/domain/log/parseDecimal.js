// Three decimals are refused, because "1,000" can mean one or one thousand.
const DECIMAL_PATTERN = /^-?(\d+\.?\d{0,2}|\.\d{1,2})$/;
const DECIMAL_SEPARATORS = /[,\u066b]/g;
// Arabic and Persian keypads type these digits. The low four bits of each are its value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns the number typed on any decimal keypad, or null when `text` is not one number. */
export function parseDecimal(text) {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(DECIMAL_SEPARATORS, '.')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
