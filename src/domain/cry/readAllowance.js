import { formatCount } from '../format.js';
import { getFreeReadsLeft, hasProAccess } from '../subscription.js';

export const canStartRead = (settings, now) =>
  hasProAccess(settings, now) || getFreeReadsLeft(settings) > 0;

/** Returns the settings patch for one more result. A subscriber's reads use no free read. */
export const countRead = (settings, now) => ({
  freeReadsUsed: settings.freeReadsUsed + (hasProAccess(settings, now) ? 0 : 1),
});

export function describeReadAllowance(settings, now) {
  if (hasProAccess(settings, now)) return 'Unlimited reads';
  const freeReadsLeft = getFreeReadsLeft(settings);
  return freeReadsLeft === 0
    ? 'No free reads left'
    : `${formatCount(freeReadsLeft, 'free read')} left`;
}
