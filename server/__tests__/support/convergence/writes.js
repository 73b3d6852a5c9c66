import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { RECORD_BUILDERS } from '../fixtures.js';

const TEXT_FIELDS = { children: 'name', entries: 'note', milestones: 'note', reads: 'reason' };
const TIME_FIELDS = { entries: 'startAt', reads: 'at' };

const selectRecord = (records, index) =>
  records.sort((first, second) => first.id.localeCompare(second.id))[index % records.length];

/** Returns a record as JSON carries it, without the pending flag. */
const toVersion = ({ isPending, ...record }) => JSON.parse(JSON.stringify(record));

function saveRecord(phone, collection, record, previousRecord) {
  const { addChild, updateChild } = phone.getStore('childStore');
  if (collection === 'children') {
    return previousRecord ? updateChild(record.id, { name: record.name }) : addChild(record);
  }
  if (collection === 'entries')
    return phone.getStore('entryStore').saveEntry(record, previousRecord);
  return phone.saveRecord(collection, record);
}

async function deleteRecord(phone, collection, record) {
  const { canRemoveChild, deleteChild } = phone.getStore('childStore');
  if (collection === 'children') {
    if (canRemoveChild(record.id)) await deleteChild(record.id);
  } else if (collection === 'entries') {
    await phone.getStore('entryStore').deleteEntry(record);
  } else {
    await phone.services.database.deleteRecords(collection, [record]);
  }
}

/** Performs a schedule's writes, and logs each version whose save the phone confirmed. */
export function createWriter() {
  const confirmedWrites = [];
  let writeCount = 0;

  // Ids sort in creation order, so a seed selects the same records on every run.
  const createId = () => String(writeCount).padStart(8, '0') + randomUUID().slice(8);

  async function performOperation(
    phone,
    { operation, collection, targetIndex, monthIndex },
    records,
  ) {
    const changes = { [TEXT_FIELDS[collection]]: `write ${writeCount}` };
    if (TIME_FIELDS[collection]) {
      changes[TIME_FIELDS[collection]] = new Date(Date.UTC(2026, monthIndex, 10)).toISOString();
    }

    if (operation === 'create') {
      const child = selectRecord(await phone.listRecords('children'), targetIndex);
      if (!child && collection !== 'children') return;
      const record = RECORD_BUILDERS[collection]({
        id: createId(),
        childId: child?.id,
        ...changes,
      });
      await saveRecord(phone, collection, record);
    } else if (operation === 'restore') {
      const tombstone = selectRecord(
        records.filter((record) => record.deletedAt),
        targetIndex,
      );
      if (!tombstone || collection === 'children') return;
      const { version } = confirmedWrites.find((write) => write.version.id === tombstone.id);
      await saveRecord(phone, collection, { ...version, ...changes });
    } else {
      const candidates = records.filter((record) => !record.deletedAt && !record.isBirth);
      const record = selectRecord(candidates, targetIndex);
      if (!record) return;
      if (operation === 'delete') await deleteRecord(phone, collection, record);
      else await saveRecord(phone, collection, { ...record, ...changes }, record);
    }
  }

  async function performWrite(phone, write) {
    const { collection } = write;
    const listVersions = () => phone.listRecords(collection, { includeDeleted: true });
    const previousRecords = await listVersions();
    writeCount += 1;
    await performOperation(phone, write, previousRecords);

    for (const record of await listVersions()) {
      if (previousRecords.includes(record)) continue;
      const previousUpdatedAt = previousRecords.find(({ id }) => id === record.id)?.updatedAt ?? '';
      assert.ok(record.updatedAt > previousUpdatedAt, 'updatedAt must increase with each edit');
      confirmedWrites.push({ collection, version: toVersion(record) });
    }
  }

  return { confirmedWrites, performWrite };
}
