import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { ApiError } from './errors.js';
import { hashWithSecret } from './secrets.js';

/** Counts requests in PostgreSQL, so that all instances share each limit. */
export function createRateLimiter({ config, database, clock }) {
  /** Counts one request for `key` and throws 429 above `limit`. The first request opens the hour. */
  async function enforceHourlyLimit(key, limit) {
    const now = clock.now();
    const { rows } = await database.query(
      `INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key_hash) DO UPDATE SET
         request_count = CASE WHEN stored.expires_at > $2 THEN stored.request_count + 1 ELSE 1 END,
         expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
       RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
      [hashWithSecret(config.AUTH_SECRET, key), now, addHours(now, 1)],
    );
    const [{ requestCount, expiresAt }] = rows;
    if (requestCount > limit) {
      throw new ApiError(429, 'rate_limited', `The limit is ${limit} requests an hour`, {
        headers: { 'Retry-After': differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }) },
      });
    }
  }

  return { enforceHourlyLimit };
}
