import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** The app's one HTTP client. The account store adds the bearer token. */
export const createApi = (apiUrl) => createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
