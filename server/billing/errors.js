import { ApiError } from '../errors.js';

export const createInvalidReceiptError = (message) => new ApiError(400, 'invalid_receipt', message);

export const createStoreUnavailableError = (message, cause) =>
  new ApiError(503, 'store_unavailable', message, { cause });
