import * as z from 'zod';
import { SYNCED_COLLECTIONS } from '../../src/domain/recordSchemas.js';
import { MAX_PUSH_RECORD_COUNT } from '../../src/domain/syncProtocol.js';
import { validateRecords } from '../recordValidation.js';
import { createRecordWriter, listChangedRecords } from '../repositories/records.js';

// Fits a full batch of the largest valid records in three-byte characters.
const MAX_BODY_BYTES = 8 * 1024 * 1024;

const pullSchema = z.object({ sinceRevision: z.coerce.number().int().min(0).default(0) });
const pushSchema = z.object({ records: z.array(z.unknown()).max(MAX_PUSH_RECORD_COUNT) });

export async function registerRecordRoutes(server, { database }) {
  const writeRecords = createRecordWriter(database);

  for (const collection of SYNCED_COLLECTIONS) {
    server.get(`/${collection}`, { schema: { querystring: pullSchema } }, (request) =>
      listChangedRecords(database, {
        familyId: request.account.familyId,
        collection,
        sinceRevision: request.query.sinceRevision,
      }),
    );

    server.put(
      `/${collection}`,
      { bodyLimit: MAX_BODY_BYTES, schema: { body: pushSchema } },
      async ({ account, body }) => {
        const { validRecords, rejectedRecords } = validateRecords(collection, body.records);
        await writeRecords({ account, collection, records: validRecords });
        return { rejectedRecords };
      },
    );
  }
}
