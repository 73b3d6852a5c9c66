/** PostgreSQL's text type rejects NUL, and llama.cpp rejects an unpaired surrogate. */
export const sanitizeText = (text) => text.replaceAll('\0', '').toWellFormed().trim();
