import * as z from 'zod';
import { emailSchema, SIGN_IN_CODE, signInCodeSchema } from '../../src/domain/accountSchemas.js';
import { ApiError } from '../errors.js';
import { deleteAccount } from '../family/membership.js';
import { createRateLimiter } from '../rateLimiter.js';
import { upsertAccount } from '../repositories/accounts.js';
import { createSession, deleteSession } from '../repositories/sessions.js';
import { consumeSignInCode, saveSignInCode } from '../repositories/signInCodes.js';
import { generateCode, generateToken, hashToken, hashWithSecret } from '../secrets.js';

const HOURLY_CODES_PER_ADDRESS = 5;
const HOURLY_CODES_PER_IP = 60;

function isKnownTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const codeRequestSchema = z.object({ email: emailSchema });
const verificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  // A phone can know a newer zone than this server does; that must not prevent sign-in.
  timeZone: z.string().refine(isKnownTimeZone).optional().catch(undefined),
});

export async function registerAuthRoutes(server, { config, database, mailer, clock }) {
  const { enforceHourlyLimit } = createRateLimiter({ config, database, clock });
  const hashCode = (email, code) => hashWithSecret(config.AUTH_SECRET, `${email}:${code}`);

  server.post(
    '/auth/code',
    { config: { isPublic: true }, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      await enforceHourlyLimit(`sign-in-ip:${request.ip}`, HOURLY_CODES_PER_IP);
      await enforceHourlyLimit(`sign-in-address:${email}`, HOURLY_CODES_PER_ADDRESS);

      const code = generateCode(SIGN_IN_CODE);
      await saveSignInCode(database, { email, codeHash: hashCode(email, code), now: clock.now() });
      try {
        await mailer.sendSignInCode({ email, code });
      } catch (cause) {
        throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the message', {
          cause,
        });
      }
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    { config: { isPublic: true }, schema: { body: verificationSchema } },
    async (request) => {
      const { email, code, timeZone } = request.body;
      const codeHash = hashCode(email, code);
      const now = clock.now();

      // A failed attempt returns instead of throwing, so that its count is committed.
      const session = await database.runTransaction(async (transaction) => {
        if (!(await consumeSignInCode(transaction, { email, codeHash, now }))) {
          return null;
        }
        const { id: accountId, familyId } = await upsertAccount(transaction, { email, timeZone });
        const token = generateToken();
        await createSession(transaction, { tokenHash: hashToken(token), accountId, now });
        return { token, familyId };
      });
      if (!session) {
        throw new ApiError(400, 'invalid_code', 'code is incorrect, expired or already used');
      }
      return session;
    },
  );

  server.delete('/auth/session', async (request, reply) => {
    await deleteSession(database, request.tokenHash);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    await database.runTransaction((transaction) => deleteAccount(transaction, request.account));
    return reply.code(204).send();
  });
}
