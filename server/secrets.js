import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest();

export function generateCode({ alphabet, length }) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Hashes a guessable value with a key, so that a database dump alone cannot reveal it. */
export const hashWithSecret = (secret, value) =>
  createHmac('sha256', secret).update(value).digest();
