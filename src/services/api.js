import { AxiosError, create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

export const MISSING_API_URL = 'missing_api_url';

async function rejectRequest() {
  throw new AxiosError('EXPO_PUBLIC_API_URL was not set when this app was built', MISSING_API_URL);
}

/**
 * The app's one HTTP client. The account store adds the bearer token. Without `apiUrl`, each
 * request rejects with the code MISSING_API_URL.
 */
export function createApi(apiUrl) {
  const api = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  if (!apiUrl) api.defaults.adapter = rejectRequest;
  return api;
}
