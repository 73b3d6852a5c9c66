import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';
import { idSchema } from '../recordSchemas.js';
import { MINUTE_MS } from '../time.js';

// Changing this value or the key format makes a file that was already imported look new.
const IMPORT_NAMESPACE = 'b3f6c1de-52a7-4c0e-9a41-7d28e5f0a6c9';

const toWallClockMinute = (time) => time && Math.floor(time.wallClockMs / MINUTE_MS);

// The key holds only what survives a spreadsheet and a change of the phone's time zone:
// local minutes and rounded numbers, and no free text.
const buildContentKey = (draft) =>
  [
    toWallClockMinute(draft.start),
    toWallClockMinute(draft.end),
    draft.side,
    draft.amountMl?.toFixed(0),
    draft.milkKind,
    draft.diaperKind,
    draft.tempC?.toFixed(1),
  ].join();

/** Returns `deriveEntryId(draft)` for one file. Equal rows get distinct ids by their occurrence. */
export function createEntryIdDeriver(childId) {
  const childNamespace = parseUuid(createNameBasedUuid(childId, IMPORT_NAMESPACE));
  const occurrenceCounts = new Map();

  return function deriveEntryId(draft) {
    const key = `${draft.type},${draft.sourceKey || buildContentKey(draft)}`;
    const occurrenceIndex = occurrenceCounts.get(draft.sourceKey || key) ?? 0;
    occurrenceCounts.set(draft.sourceKey || key, occurrenceIndex + 1);

    // An entry exported from this child keeps its id. For any other child it is a new record.
    const isOwnEntry =
      draft.sourceChildId === childId &&
      occurrenceIndex === 0 &&
      idSchema.safeParse(draft.sourceKey).success;
    return isOwnEntry
      ? draft.sourceKey
      : createNameBasedUuid(`${key},${occurrenceIndex}`, childNamespace);
  };
}
