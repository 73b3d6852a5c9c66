import { formatDuration } from '../../domain/format.js';
import { MISSING_API_URL } from '../../services/api.js';
import { getApiErrorCode } from '../../services/sync/apiErrors.js';

export const CONNECTION_MESSAGE = 'Couldn’t reach Fennlet. Check your connection and try again.';

const MESSAGES = {
  unreachable: CONNECTION_MESSAGE,
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
  invalid_code: 'That code isn’t right. Check the latest email and try again.',
  invalid_invitation: 'That code isn’t right, has expired or was already used. Ask for a new one.',
  already_member: 'That’s your own family’s code. Enter it on the other caregiver’s phone.',
  family_not_empty: 'You already share a family. Leave it before you join another.',
};

/** Returns the text for a failed account or family request, or null without an `error`. */
export function describeAccountError(error) {
  if (!error) return null;
  if (error.code === MISSING_API_URL) {
    return 'This version of Fennlet has no server, so you can’t sign in. Your log works without one.';
  }
  const errorCode = getApiErrorCode(error);
  if (errorCode === 'rate_limited') {
    const waitMinutes = Math.ceil(error.response.headers['retry-after'] / 60);
    return `Too many tries. Please try again in ${formatDuration(waitMinutes)}.`;
  }
  return MESSAGES[errorCode] ?? 'Something went wrong. Please try again.';
}
