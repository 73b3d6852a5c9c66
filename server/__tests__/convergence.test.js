import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { assert as assertProperty, asyncProperty } from 'fast-check';
import { SYNCED_COLLECTIONS } from '../../src/domain/recordSchemas.js';
import { runSchedule } from './support/convergence/runSchedule.js';
import { scheduleArbitrary } from './support/convergence/schedules.js';
import { startTestServer } from './support/testServer.js';

const scheduleCount = Number(process.env.SYNC_SCHEDULE_COUNT ?? 20);
const seed = Number(process.env.SYNC_SEED ?? 1);

const api = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
after(() => api.close());

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Returns the versions that may remain of a record. An undefined element means no record. */
function listAllowedVersions(id, confirmedWrites) {
  const writes = confirmedWrites.filter(({ version }) => version.id === id);
  const versions = writes.map(({ version }) => version);
  const childId = versions[0].childId ?? id;
  const isChildDeleted = confirmedWrites.some(
    ({ version }) => version.id === childId && version.deletedAt,
  );

  if (isChildDeleted)
    return id === childId ? versions.filter(({ deletedAt }) => deletedAt) : [undefined];
  const latestUpdatedAt = versions
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  return versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
}

async function assertConvergence({ phones, confirmedWrites }, collection) {
  const { data } = await phones[0].services.api.get(`/${collection}`);
  const serverRecords = indexById(data.records);

  for (const phone of phones) {
    const phoneRecords = await phone.listRecords(collection, { includeDeleted: true });
    assert.deepEqual(indexById(phoneRecords), serverRecords);
  }
  // This fails for a lost write, and for a deleted record that a stale write has restored.
  for (const { version } of confirmedWrites.filter((write) => write.collection === collection)) {
    const allowedVersions = listAllowedVersions(version.id, confirmedWrites);
    const actualVersion = serverRecords[version.id];
    assert.ok(
      allowedVersions.some((allowedVersion) => isDeepStrictEqual(allowedVersion, actualVersion)),
      `expected one of ${JSON.stringify(allowedVersions)}, received ${JSON.stringify(actualVersion)}`,
    );
  }
}

test('three phones converge on the latest confirmed version of every record', async (context) => {
  let stepCount = 0;
  let writeCount = 0;

  await assertProperty(
    asyncProperty(scheduleArbitrary, async (schedule) => {
      const result = await runSchedule(api, schedule);
      for (const collection of SYNCED_COLLECTIONS) await assertConvergence(result, collection);
      stepCount += schedule.steps.length;
      writeCount += result.confirmedWrites.length;
    }),
    { seed, numRuns: scheduleCount, endOnFailure: true },
  );

  context.diagnostic(
    `${scheduleCount} schedules, ${stepCount} steps, ${writeCount} confirmed writes`,
  );
});
