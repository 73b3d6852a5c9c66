import * as z from 'zod';

const PHOTO_TIMEOUT_MS = 120_000;

// A proxy can answer 200 with its own page. That must not count as an acknowledgement.
const pushResponseSchema = z.object({ rejectedRecords: z.array(z.unknown()) });
const pullResponseSchema = z.object({
  records: z.array(z.unknown()),
  revision: z.number(),
  hasMore: z.boolean(),
});
const uploadResponseSchema = z.object({ url: z.string() });

const removeLocalFields = ({ isPending, syncError, localPhotoPath, ...record }) => record;

/** The sync requests. Each fails with 409 unless the account belongs to `familyId`. */
export function createFamilyClient({ api, familyId, signal }) {
  const headers = { 'X-Family-Id': familyId };

  return {
    /** Resolves to the rejected records. */
    async pushRecords(collection, records) {
      const body = { records: records.map(removeLocalFields) };
      const { data } = await api.put(`/${collection}`, body, { headers, signal });
      return pushResponseSchema.parse(data).rejectedRecords;
    },

    async pullPage(collection, sinceRevision) {
      const params = { sinceRevision };
      const { data } = await api.get(`/${collection}`, { params, headers, signal });
      return pullResponseSchema.parse(data);
    },

    async countRecords() {
      const { data } = await api.get('/family', { headers, signal });
      return data.recordCount;
    },

    /** Resolves to the photo's `photoUri`. */
    async uploadPhoto(uploadPart) {
      const form = new FormData();
      form.append('file', uploadPart);
      const { data } = await api.postForm('/media', form, {
        headers,
        signal,
        timeout: PHOTO_TIMEOUT_MS,
      });
      return uploadResponseSchema.parse(data).url;
    },

    async downloadPhoto(photoUri) {
      const response = await api.get(photoUri, {
        headers,
        signal,
        timeout: PHOTO_TIMEOUT_MS,
        responseType: 'arraybuffer',
      });
      const contentType = response.headers['content-type'];
      if (contentType !== 'image/jpeg') {
        throw new Error(`Content-Type must be image/jpeg, received ${contentType}`);
      }
      return new Uint8Array(response.data);
    },
  };
}
