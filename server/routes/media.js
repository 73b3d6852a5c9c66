import { buffer as readBuffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import { idSchema } from '../../src/domain/recordSchemas.js';
import { formatMediaUrl } from '../../src/domain/syncProtocol.js';
import { ApiError } from '../errors.js';
import { encodePhoto } from '../photoEncoding.js';
import { lockOwnFamily } from '../repositories/families.js';
import { findMediaContent, getStoredByteCount, insertMedia } from '../repositories/media.js';

const BYTES_PER_MB = 1024 * 1024;
const MAX_UPLOAD_MB = 10;
const MAX_BODY_BYTES = (MAX_UPLOAD_MB + 1) * BYTES_PER_MB;

async function readFilePart(request) {
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') return null;
    // `truncated` is final only after the stream has ended.
    return { bytes: await readBuffer(part.file), isTruncated: part.file.truncated };
  } catch (cause) {
    throw new ApiError(400, 'bad_request', 'The body must be valid multipart/form-data', { cause });
  }
}

const createSizeError = () =>
  new ApiError(413, 'file_too_large', `file must be at most ${MAX_UPLOAD_MB} MB`);

async function readUploadedFile(request) {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createSizeError();
  const filePart = await readFilePart(request);
  if (!filePart) throw new ApiError(400, 'bad_request', 'The multipart field "file" is required');
  if (filePart.isTruncated) throw createSizeError();
  return filePart.bytes;
}

export async function registerMediaRoutes(server, { config, database, clock }) {
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_MB * BYTES_PER_MB, files: 1, fields: 10 },
  });

  server.post('/media', async (request) => {
    const content = await encodePhoto(await readUploadedFile(request));
    const { familyId } = request.account;

    const mediaId = await database.runTransaction(async (transaction) => {
      await lockOwnFamily(transaction, request.account);
      const storedByteCount = await getStoredByteCount(transaction, familyId);
      if (storedByteCount + content.length > config.MEDIA_QUOTA_MB * BYTES_PER_MB) {
        const message = `A family can store at most ${config.MEDIA_QUOTA_MB} MB of photos`;
        throw new ApiError(413, 'quota_exceeded', message);
      }
      return insertMedia(transaction, { familyId, content, now: clock.now() });
    });
    return { url: formatMediaUrl(mediaId) };
  });

  server.get('/media/:id', async (request, reply) => {
    const { familyId } = request.account;
    const mediaId = idSchema.safeParse(request.params.id).data;
    const content = mediaId && (await findMediaContent(database, { familyId, mediaId }));
    if (!content) {
      throw new ApiError(404, 'not_found', 'The family has no photo with this id');
    }
    return reply.type('image/jpeg').send(content);
  });
}
