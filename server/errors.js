import { STATUS_CODES } from 'node:http';

/** An expected failure. The client receives `{ error: { code, message } }` with `statusCode`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, { headers = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.headers = headers;
  }
}

export const createFamilyChangedError = () =>
  new ApiError(409, 'family_changed', 'The account no longer belongs to the requested family');

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = STATUS_CODES[error.statusCode].toLowerCase().replaceAll(' ', '_');
    return new ApiError(error.statusCode, code, error.message);
  }
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}

// The message of a pg or SMTP error can quote an address or a user's text, so it is not logged.
function describeError(error) {
  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { name: error.name, code: error.code, stackFrames };
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, headers } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ error: describeError(error.cause ?? error) }, code);
  }
  return reply.code(statusCode).headers(headers).send({ error: { code, message } });
}

export function handleUnknownRoute() {
  throw new ApiError(404, 'not_found', 'No route matches the request method and path');
}
