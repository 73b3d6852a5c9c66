import * as z from 'zod';

// The forms and the server validate sign-in and invitation input with these schemas.

export const SIGN_IN_CODE = {
  alphabet: '0123456789',
  length: 6,
  lifetimeMinutes: 10,
  maxAttemptCount: 5,
};
// The alphabet omits 0, 1, I, L and O, which are easily confused.
export const INVITATION_CODE = {
  alphabet: '23456789ABCDEFGHJKMNPQRSTUVWXYZ',
  length: 8,
  lifetimeHours: 24,
};

const MAX_EMAIL_LENGTH = 254;

/** Removes the separators that a typed or pasted code may contain. */
export const normalizeCode = (text) => text.toUpperCase().replace(/[^0-9A-Z]/g, '');

const createCodeSchema = ({ length }) => z.string().overwrite(normalizeCode).length(length);

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
export const signInCodeSchema = createCodeSchema(SIGN_IN_CODE);
export const invitationCodeSchema = createCodeSchema(INVITATION_CODE);
