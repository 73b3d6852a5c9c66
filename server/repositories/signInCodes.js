import { addMinutes } from 'date-fns/addMinutes';
import { SIGN_IN_CODE } from '../../src/domain/accountSchemas.js';

/** Stores the address's only valid code, replacing any earlier one. */
export async function saveSignInCode(database, { email, codeHash, now }) {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, addMinutes(now, SIGN_IN_CODE.lifetimeMinutes)],
  );
}

/** Counts one attempt and returns whether it matched. The row lock serializes the attempts. */
export async function consumeSignInCode(transaction, { email, codeHash, now }) {
  const { rows } = await transaction.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $3 AND attempt_count < $4
     RETURNING code_hash = $2 AS "isMatch"`,
    [email, codeHash, now, SIGN_IN_CODE.maxAttemptCount],
  );
  if (!rows[0]?.isMatch) {
    return false;
  }
  await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  return true;
}
