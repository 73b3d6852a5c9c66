const DEVELOPMENT_API_PORT = 3000;

/** Defaults to the computer that serves the bundle, which a phone on the same network reaches. */
export const getApiUrl = (bundleUrl) =>
  process.env.EXPO_PUBLIC_API_URL ||
  `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_API_PORT}`;
