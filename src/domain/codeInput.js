import { normalizeCode } from './accountSchemas.js';

/** Returns the code, or its first characters, in typed text or in a pasted message. */
export function extractCode(text, { alphabet, length }) {
  const halfPattern = `[${alphabet}]{${length / 2}}`;
  const pastedCode = text.match(new RegExp(`\\b${halfPattern}[ -]?${halfPattern}\\b`))?.[0];
  return normalizeCode(pastedCode ?? text).slice(0, length);
}

/** Returns "ABCD-EFGH" for "ABCDEFGH". */
export function formatCode(code) {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}
