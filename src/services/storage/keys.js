const PREFIX = 'fennlet/';

export const FORMAT_VERSION_KEY = `${PREFIX}formatVersion`;
export const DIRTY_SHARDS_KEY = `${PREFIX}dirtyShards`;
export const MOVE_JOURNAL_KEY = `${PREFIX}moveJournal`;
export const QUARANTINE_PREFIX = `${PREFIX}quarantine/`;
export const RECORDS_PREFIX = `${PREFIX}records/`;

// Collections that are sharded by UTC month, with the field that selects the month.
const MONTH_FIELDS = { entries: 'startAt', reads: 'at', messages: 'at' };
const SORT_FIELDS = { ...MONTH_FIELDS, children: 'createdAt', milestones: 'date' };

export const getValueKey = (name) => `${PREFIX}values/${name}`;

export const getShardPrefix = (collection, childId) =>
  childId ? `${RECORDS_PREFIX}${collection}/${childId}/` : `${RECORDS_PREFIX}${collection}/`;

/** Returns the ISO string that orders `record`. A tombstone has only `deletedAt`. */
export const getSortValue = (collection, record) =>
  record[SORT_FIELDS[collection]] ?? record.deletedAt;

export const getUtcMonth = (isoString) => isoString.slice(0, 'YYYY-MM'.length);

/** Returns `fennlet/records/COLLECTION[/CHILD_ID]/PERIOD`, where PERIOD is `YYYY-MM` or `all`. */
export function getShardKey(collection, record) {
  const period = MONTH_FIELDS[collection] ? getUtcMonth(getSortValue(collection, record)) : 'all';
  return getShardPrefix(collection, record.childId) + period;
}

export const getShardCollection = (shardKey) => shardKey.split('/')[2];

export const getShardPeriod = (shardKey) => shardKey.slice(shardKey.lastIndexOf('/') + 1);
