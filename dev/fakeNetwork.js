import { AxiosError } from 'axios';

/** A connection that `setOnline` controls. Requests through `api` fail while it is offline. */
export function createFakeNetwork(api) {
  const listeners = new Set();
  let isOnline = true;

  api.interceptors.request.use((config) => {
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
