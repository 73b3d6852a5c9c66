import { applyChildMerges } from '../../src/domain/childMerge.js';
import { SYNCED_COLLECTIONS } from '../../src/domain/recordSchemas.js';
import { ApiError } from '../errors.js';
import { listActiveRecords, upsertRecords } from '../repositories/records.js';

export const listChildren = (database, familyId) =>
  listActiveRecords(database, { familyId, collection: 'children' });

function resolveChildMerge({ ownChildId, familyChildId }, { ownChildren, familyChildren }) {
  const ownChild = ownChildren.find((child) => child.id === ownChildId);
  const familyChild = familyChildren.find((child) => child.id === familyChildId);
  if (!ownChild || ownChild.birthDate !== familyChild?.birthDate) {
    const message = 'childMerges must pair existing children with the same birthDate';
    throw new ApiError(400, 'invalid_child_merge', message);
  }
  return { ownChild, familyChild };
}

function copyChildPhoto({ ownChild, familyChild }) {
  const updatedAt = new Date(Date.parse(familyChild.updatedAt) + 1).toISOString();
  return { ...familyChild, photoUri: ownChild.photoUri, updatedAt };
}

/** Writes the records of `sourceFamilyId` into the account's family under new revisions. */
export async function transferRecords(transaction, { account, sourceFamilyId, childMerges }) {
  const ownChildren = await listChildren(transaction, sourceFamilyId);
  const familyChildren = await listChildren(transaction, account.familyId);
  const childrenWithNewPhoto = childMerges
    .map((childMerge) => resolveChildMerge(childMerge, { ownChildren, familyChildren }))
    .filter(({ ownChild, familyChild }) => ownChild.photoUri && !familyChild.photoUri)
    .map(copyChildPhoto);
  await upsertRecords(transaction, {
    account,
    collection: 'children',
    records: childrenWithNewPhoto,
  });

  for (const collection of SYNCED_COLLECTIONS) {
    const ownRecords = await listActiveRecords(transaction, {
      familyId: sourceFamilyId,
      collection,
    });
    const records = ownRecords
      .map((record) => applyChildMerges(record, childMerges))
      .filter((record) => record !== null);
    await upsertRecords(transaction, { account, collection, records });
  }
}
