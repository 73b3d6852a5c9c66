import multipart from '@fastify/multipart';
import { idSchema } from '../../src/domain/recordSchemas.js';
import { formatMediaUrl } from '../../src/domain/syncProtocol.js';
import { ApiError } from '../errors.js';
import { encodePhoto } from '../photoEncoding.js';
import { lockOwnFamily } from '../repositories/families.js';
import { findMediaContent, getStoredByteCount, insertMedia } from '../repositories/media.js';

const BYTES_PER_MB = 1024 * 1024;
const MAX_UPLOAD_MB = 10;

async function readUploadedFile(request) {
  try {
    const part = await request.file();
    return part?.fieldname === 'file' ? await part.toBuffer() : null;
  } catch (cause) {
    if (cause.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(413, 'file_too_large', `file must be at most ${MAX_UPLOAD_MB} MB`);
    }
    throw new ApiError(400, 'bad_request', 'The body must be valid multipart/form-data', { cause });
  }
}

export async function registerMediaRoutes(server, { config, database, clock }) {
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_MB * BYTES_PER_MB, files: 1, fields: 10 },
  });

  server.post('/media', async (request) => {
    const uploadedBytes = await readUploadedFile(request);
    if (!uploadedBytes) {
      throw new ApiError(400, 'bad_request', 'The multipart field "file" is required');
    }
    const content = await encodePhoto(uploadedBytes);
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
