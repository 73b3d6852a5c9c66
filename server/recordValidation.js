import { RECORD_SCHEMAS, tombstoneSchema } from '../src/domain/recordSchemas.js';
import { parseMediaId } from '../src/domain/syncProtocol.js';

/** Returns `{ record }` without unknown fields, or the `{ code, message }` of its first error. */
function validateRecord(collection, candidate) {
  const schema = candidate?.deletedAt ? tombstoneSchema : RECORD_SCHEMAS[collection];
  const { data: record, error } = schema.safeParse(candidate);
  if (error) {
    const [{ path, message }] = error.issues;
    return { code: 'invalid_record', message: `${path.join('.') || 'record'}: ${message}` };
  }
  if (record.photoUri != null && !parseMediaId(record.photoUri)) {
    return { code: 'invalid_photo_uri', message: 'photoUri must be a URL from POST /media' };
  }
  return { record };
}

/** Validates each record separately, so that an invalid one does not block its batch. */
export function validateRecords(collection, candidates) {
  const validRecords = [];
  const rejectedRecords = [];
  for (const candidate of candidates) {
    const { record, ...rejection } = validateRecord(collection, candidate);
    if (record) {
      validRecords.push(record);
    } else {
      rejectedRecords.push({ id: candidate?.id ?? null, ...rejection });
    }
  }
  return { validRecords, rejectedRecords };
}
