import { isAxiosError } from 'axios';

/** Returns the API's error code, 'unreachable' when no response arrived, or undefined. */
export function getApiErrorCode(error) {
  if (!isAxiosError(error)) return undefined;
  return error.response ? error.response.data?.error?.code : 'unreachable';
}
