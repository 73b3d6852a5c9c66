const VALUE_NAME = 'syncState';

const INITIAL_STATE = {
  // The family that owns this phone's records. It outlives the session, so that signing in to
  // another family never uploads them.
  familyId: null,
  // The last pulled revision of each collection.
  cursors: {},
  quarantinedValueCount: 0,
  hasRemovalNotice: false,
};

export async function readSyncState(database) {
  return { ...INITIAL_STATE, ...(await database.readValue(VALUE_NAME)) };
}

/** Callers must not overlap; the sync store serializes them. */
export async function updateSyncState(database, patch) {
  await database.writeValue(VALUE_NAME, { ...(await readSyncState(database)), ...patch });
}

/** Detaches a signed-out phone without children, so that its next log can go to any family. */
export async function removeSyncStateIfEmpty(database) {
  const children = await database.listRecords('children', { includeDeleted: true });
  if (children.length === 0) await database.removeValue(VALUE_NAME);
}
