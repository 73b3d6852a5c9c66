import { MAX_ENTRY_NOTE_LENGTH, MAX_FOOD_LENGTH, MAX_SLEEP_HOURS } from '../recordSchemas.js';
import { MEASUREMENTS_BY_TYPE } from './measurements.js';

const FIXED_MESSAGES = {
  inFuture: 'That time is in the future.',
  endBeforeStart: 'The end can’t be before the start.',
  endRequired: 'Choose when it ended.',
  sleepTooLong: `A sleep can be ${MAX_SLEEP_HOURS} hours at most. Check the dates.`,
  timerTooLong: `A timer can start ${MAX_SLEEP_HOURS} hours ago at most.`,
  timerAlreadyRunning: 'Someone in your family has already started this timer.',
  foodTooLong: `Keep this to ${MAX_FOOD_LENGTH} characters.`,
  noteTooLong: `Keep the note to ${MAX_ENTRY_NOTE_LENGTH} characters.`,
};

/** Returns the user's message for the entry form's `errorCode`, in the preferred unit. */
export function describeFormError({ errorCode, type, preferences }) {
  if (errorCode in FIXED_MESSAGES) return FIXED_MESSAGES[errorCode];

  const measurement = MEASUREMENTS_BY_TYPE[type];
  if (errorCode === 'notANumber') {
    const example = measurement.formatNumber(measurement.typicalValue, preferences);
    return `Enter just a number, like ${example}, with two decimals at most.`;
  }
  return `Enter ${measurement.formatRange(preferences)} ${measurement.getUnit(preferences)}.`;
}
