// A child merge `{ ownChildId, familyChildId }` states that a joining caregiver's child and a child
// of the inviting family are the same child.

/** Pairs each of `ownChildren` with the `familyChildren` born on the same date, if there are any. */
export function findChildMatches({ ownChildren, familyChildren }) {
  const summarizeChild = ({ id, name, birthDate }) => ({ id, name, birthDate });
  return ownChildren
    .map((ownChild) => ({
      ownChild: summarizeChild(ownChild),
      familyChildren: familyChildren
        .filter((familyChild) => familyChild.birthDate === ownChild.birthDate)
        .map(summarizeChild),
    }))
    .filter((match) => match.familyChildren.length > 0);
}

/** Returns the record as it belongs in the joined family, or null when it is a mere duplicate. */
export function applyChildMerges(record, childMerges) {
  const childId = record.childId ?? record.id;
  const childMerge = childMerges.find(({ ownChildId }) => ownChildId === childId);
  if (!childMerge) {
    return record;
  }
  if (!record.childId) {
    return null;
  }
  const movedRecord = { ...record, childId: childMerge.familyChildId };
  if (!record.isBirth) {
    return movedRecord;
  }
  // The family's child has its own birth milestone. A second one stays only for its content.
  const hasContent = record.note || record.photoUri || record.localPhotoPath;
  return hasContent ? { ...movedRecord, isBirth: false, kind: 'custom' } : null;
}
