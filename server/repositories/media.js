export async function getStoredByteCount(database, familyId) {
  const { rows } = await database.query(
    'SELECT coalesce(sum(octet_length(content)), 0) AS "byteCount" FROM media WHERE family_id = $1',
    [familyId],
  );
  return Number(rows[0].byteCount);
}

/** Returns the id of the stored photo. */
export async function insertMedia(database, { familyId, content, now }) {
  const { rows } = await database.query(
    'INSERT INTO media (family_id, content, unreferenced_since) VALUES ($1, $2, $3) RETURNING id',
    [familyId, content, now],
  );
  return rows[0].id;
}

export async function findMediaContent(database, { familyId, mediaId }) {
  const { rows } = await database.query(
    'SELECT content FROM media WHERE family_id = $1 AND id = $2',
    [familyId, mediaId],
  );
  return rows[0]?.content ?? null;
}

export async function moveMedia(database, { sourceFamilyId, targetFamilyId }) {
  await database.query('UPDATE media SET family_id = $2 WHERE family_id = $1', [
    sourceFamilyId,
    targetFamilyId,
  ]);
}
