import { isRunningTimer } from '../entryQueries.js';
import { formatDuration, formatTemperature, formatVolume } from '../format.js';
import { getMinutesBetween } from '../time.js';
import { getTemperatureFlag } from './temperatureAdvice.js';

export const ENTRY_TYPE_LABELS = {
  breast: 'Breastfeed',
  bottle: 'Bottle',
  sleep: 'Sleep',
  diaper: 'Diaper',
  solids: 'Solids',
  pumping: 'Pumping',
  temperature: 'Temperature',
};
export const SIDE_LABELS = { left: 'Left side', right: 'Right side', both: 'Both sides' };
export const MILK_KIND_LABELS = { breastmilk: 'Breast milk', formula: 'Formula' };
export const DIAPER_KIND_LABELS = { wet: 'Wet', dirty: 'Dirty', mixed: 'Mixed' };
const TEMPERATURE_FLAG_LABELS = { fever: 'Fever', low: 'Low temp' };

function getTitle({ type, side, diaperKind, tempC }) {
  const temperatureFlag = getTemperatureFlag(tempC);
  if (type === 'breast' && side) return SIDE_LABELS[side];
  if (type === 'diaper' && diaperKind) return `${DIAPER_KIND_LABELS[diaperKind]} diaper`;
  if (type === 'temperature' && temperatureFlag) return TEMPERATURE_FLAG_LABELS[temperatureFlag];
  return ENTRY_TYPE_LABELS[type];
}

function describeDuration(entry) {
  if (isRunningTimer(entry)) return 'timer running';
  const durationMinutes = getMinutesBetween(entry.startAt, entry.endAt);
  // An imported feed of unknown length has endAt equal to startAt.
  return durationMinutes < 1 ? null : formatDuration(durationMinutes);
}

function getDetail(entry, preferences) {
  switch (entry.type) {
    case 'breast':
    case 'sleep':
      return describeDuration(entry);
    case 'bottle':
    case 'pumping':
      return entry.amountMl == null ? null : formatVolume(entry.amountMl, preferences);
    case 'temperature':
      return entry.tempC == null ? null : formatTemperature(entry.tempC, preferences);
    case 'solids':
      return entry.food;
    default:
      return null;
  }
}

/** Returns one line such as "Bottle, 120 ml" or "Wet diaper". Missing fields are omitted. */
export function describeEntry(entry, preferences) {
  const detail = getDetail(entry, preferences);
  return detail ? `${getTitle(entry)}, ${detail}` : getTitle(entry);
}
