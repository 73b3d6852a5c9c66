import { addHours } from 'date-fns/addHours';
import * as z from 'zod';
import { INVITATION_CODE, invitationCodeSchema } from '../../src/domain/accountSchemas.js';
import { findChildMatches } from '../../src/domain/childMerge.js';
import { idSchema } from '../../src/domain/recordSchemas.js';
import { assertCanJoin, joinFamily, removeMember } from '../family/membership.js';
import { listChildren } from '../family/transferRecords.js';
import { createRateLimiter } from '../rateLimiter.js';
import { findFamilyTransfer } from '../repositories/accounts.js';
import { listMembers, lockOwnFamily } from '../repositories/families.js';
import { getInvitation, saveInvitation } from '../repositories/invitations.js';
import { countRecords } from '../repositories/records.js';
import { generateCode, hashWithSecret } from '../secrets.js';

const HOURLY_ATTEMPTS_PER_ACCOUNT = 10;
const HOURLY_ATTEMPTS_PER_IP = 60;
const MAX_CHILD_MERGE_COUNT = 50;

const previewSchema = z.object({ code: invitationCodeSchema });
const childMergeSchema = z.object({ ownChildId: idSchema, familyChildId: idSchema });
const joinSchema = previewSchema.extend({
  childMerges: z.array(childMergeSchema).max(MAX_CHILD_MERGE_COUNT).default([]),
});

export async function registerFamilyRoutes(server, { config, database, clock }) {
  const { enforceHourlyLimit } = createRateLimiter({ config, database, clock });
  const hashCode = (code) => hashWithSecret(config.AUTH_SECRET, `invitation:${code}`);

  async function limitCodeAttempts({ account, ip }) {
    await enforceHourlyLimit(`invitation-ip:${ip}`, HOURLY_ATTEMPTS_PER_IP);
    await enforceHourlyLimit(`invitation-account:${account.id}`, HOURLY_ATTEMPTS_PER_ACCOUNT);
  }

  server.get('/family', async ({ account }) => {
    const members = await listMembers(database, account.familyId);
    return {
      familyId: account.familyId,
      members: members.map((member) => ({ ...member, isCurrentAccount: member.id === account.id })),
      recordCount: await countRecords(database, account.familyId),
      transfer: await findFamilyTransfer(database, account.id),
    };
  });

  server.post('/family/invitations', async ({ account }) => {
    const code = generateCode(INVITATION_CODE);
    const expiresAt = addHours(clock.now(), INVITATION_CODE.lifetimeHours);
    await database.runTransaction(async (transaction) => {
      await lockOwnFamily(transaction, account);
      await saveInvitation(transaction, { inviter: account, codeHash: hashCode(code), expiresAt });
    });
    return { code, expiresAt };
  });

  server.post(
    '/family/invitations/preview',
    { schema: { body: previewSchema }, preHandler: limitCodeAttempts },
    async ({ account, body }) => {
      const codeHash = hashCode(body.code);
      const invitation = await getInvitation(database, { codeHash, now: clock.now() });
      const members = await listMembers(database, account.familyId);
      assertCanJoin({ account, members, invitation });

      const childMatches = findChildMatches({
        ownChildren: await listChildren(database, account.familyId),
        familyChildren: await listChildren(database, invitation.familyId),
      });
      return { inviterEmail: invitation.inviterEmail, childMatches };
    },
  );

  server.post(
    '/family/members',
    { schema: { body: joinSchema }, preHandler: limitCodeAttempts },
    async ({ account, body: { code, childMerges } }) => {
      const codeHash = hashCode(code);
      const familyId = await database.runTransaction((transaction) =>
        joinFamily(transaction, { account, codeHash, childMerges, now: clock.now() }),
      );
      return { familyId };
    },
  );

  server.delete('/family/members/:id', async ({ account, params }, reply) => {
    await database.runTransaction((transaction) =>
      removeMember(transaction, { account, memberId: params.id }),
    );
    return reply.code(204).send();
  });
}
