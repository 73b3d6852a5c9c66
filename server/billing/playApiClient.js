import { SignJWT } from 'jose';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MARGIN_SEC = 60;
// The API answers 410 for a purchase that expired more than 60 days ago.
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const fetchWithTimeout = (url, options) =>
  fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });

// The server logs an error's code but not its message.
const createStatusError = (endpointName, { status }) =>
  Object.assign(new Error(`The ${endpointName} endpoint returned status ${status}`), {
    code: `play_${endpointName}_${status}`,
  });

/** A client of the Google Play Developer API that authenticates with a service-account JWT. */
export function createPlayApiClient({ packageName, serviceAccount, apiUrl = PLAY_API_URL }) {
  let cachedToken = null;

  async function requestAccessToken() {
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(serviceAccount.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(serviceAccount.privateKey);
    const response = await fetchWithTimeout(serviceAccount.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    if (!response.ok) throw createStatusError('token', response);
    const { access_token: value, expires_in: lifetimeSec } = await response.json();
    return { value, expiresAtMs: Date.now() + (lifetimeSec - TOKEN_EXPIRY_MARGIN_SEC) * 1000 };
  }

  async function getAccessToken() {
    if (!cachedToken || cachedToken.expiresAtMs <= Date.now()) {
      cachedToken = await requestAccessToken();
    }
    return cachedToken.value;
  }

  /** Returns the SubscriptionPurchaseV2 resource, or null when Google does not know the token. */
  async function getSubscription(purchaseToken) {
    const tokensPath = `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens`;
    const response = await fetchWithTimeout(
      `${apiUrl}${tokensPath}/${encodeURIComponent(purchaseToken)}`,
      { headers: { Authorization: `Bearer ${await getAccessToken()}` } },
    );
    if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) return null;
    if (response.status === 401) cachedToken = null;
    if (!response.ok) throw createStatusError('subscription', response);
    return response.json();
  }

  return { getSubscription };
}
