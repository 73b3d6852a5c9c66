const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap before its "@" instead of inside a word. */
export const formatEmail = (email) => email.replace('@', `${ZERO_WIDTH_SPACE}@`);
