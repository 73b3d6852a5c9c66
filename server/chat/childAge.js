import { getAgeDays } from '../../src/domain/age.js';
import { splitWords } from '../../src/domain/chat/normalizeText.js';
import { findStatedAgesDays } from '../../src/domain/chat/statedAge.js';

/** Returns the lower of the synced child's age and the summary's, or undefined without either. */
export async function findChildAgeDays(database, { account, childId, summary, now }) {
  const { rows } = await database.query(
    `SELECT body FROM records
     WHERE family_id = $1 AND id = $2 AND collection = 'children' AND NOT is_deleted`,
    [account.familyId, childId],
  );
  const agesDays = [
    ...rows.map(({ body }) => getAgeDays(body.birthDate, now)),
    ...findStatedAgesDays(splitWords(summary).join(' ')),
  ];
  return agesDays.length > 0 ? Math.min(...agesDays) : undefined;
}
