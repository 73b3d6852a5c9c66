import { ApiError } from '../errors.js';
import { deleteAccountRows, moveAccount } from '../repositories/accounts.js';
import {
  createFamily,
  deleteFamily,
  lockFamilies,
  lockOwnFamily,
} from '../repositories/families.js';
import {
  consumeInvitation,
  deleteFamilyInvitations,
  getInvitation,
} from '../repositories/invitations.js';
import { moveMedia } from '../repositories/media.js';
import { transferRecords } from './transferRecords.js';

export function assertCanJoin({ account, members, invitation }) {
  if (invitation.familyId === account.familyId) {
    throw new ApiError(409, 'already_member', 'The account already belongs to this family');
  }
  if (members.length > 1) {
    throw new ApiError(
      409,
      'family_not_empty',
      'Only the sole member of a family can join another',
    );
  }
}

/** Moves the account, its records and its photos to the inviting family, and returns its id. */
export async function joinFamily(transaction, { account, codeHash, childMerges, now }) {
  const invitation = await getInvitation(transaction, { codeHash, now });
  const sourceFamilyId = account.familyId;
  const targetFamilyId = invitation.familyId;

  await lockFamilies(transaction, [sourceFamilyId, targetFamilyId]);
  const members = await lockOwnFamily(transaction, account);
  assertCanJoin({ account, members, invitation });
  await consumeInvitation(transaction, { codeHash, now });

  await moveAccount(transaction, {
    accountId: account.id,
    familyId: targetFamilyId,
    transfer: { previousFamilyId: sourceFamilyId, childMerges },
  });
  await moveMedia(transaction, { sourceFamilyId, targetFamilyId });
  await transferRecords(transaction, {
    account: { ...account, familyId: targetFamilyId },
    sourceFamilyId,
    childMerges,
  });
  await deleteFamily(transaction, sourceFamilyId);
  return targetFamilyId;
}

/** Moves a member, who may be `account` itself, to a new, empty family. */
export async function removeMember(transaction, { account, memberId }) {
  const members = await lockOwnFamily(transaction, account);
  if (!members.some((member) => member.id === memberId)) {
    throw new ApiError(404, 'not_found', 'The family has no member with this id');
  }
  if (members.length === 1) {
    throw new ApiError(409, 'last_member', 'The sole member of a family cannot leave it');
  }
  const familyId = await createFamily(transaction);
  await moveAccount(transaction, { accountId: memberId, familyId, transfer: null });
  // The former member may know an unused code.
  await deleteFamilyInvitations(transaction, account.familyId);
}

/** Deletes the account, and the family's data when no other member remains. */
export async function deleteAccount(transaction, account) {
  const members = await lockOwnFamily(transaction, account);
  await deleteAccountRows(transaction, account);
  if (members.length === 1) {
    await deleteFamily(transaction, account.familyId);
  }
}
