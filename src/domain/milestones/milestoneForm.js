import { validateBirthDate } from '../childForm.js';
import { MAX_MILESTONE_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../recordSchemas.js';
import { toCalendarDate } from '../time.js';

const validateLength = (text, maxLength) =>
  text.trim().length > maxLength
    ? { code: 'tooLong', message: `Use at most ${maxLength} characters` }
    : null;

function validateTitle(title) {
  if (!title.trim()) return { code: 'titleMissing', message: 'Give this milestone a title' };
  return validateLength(title, MAX_TITLE_LENGTH);
}

function validateDate({ date, child, now }) {
  if (date > toCalendarDate(now)) {
    return { code: 'dateInFuture', message: 'The date can’t be in the future' };
  }
  if (date < child.birthDate) {
    return { code: 'dateBeforeBirth', message: 'The date can’t be before the birth date' };
  }
  return null;
}

function validateBirthMilestoneDate({ date, child, milestones, now }) {
  // An unchanged birth date stays valid after the child turns 6.
  if (date === child.birthDate) return null;
  const birthDateError = validateBirthDate(date, now);
  if (birthDateError) return birthDateError;
  const earlierMilestone = milestones.find((other) => !other.isBirth && other.date < date);
  if (!earlierMilestone) return null;
  return {
    code: 'birthAfterMilestone',
    message: `“${earlierMilestone.title}” is before this date. Change its date first.`,
  };
}

/** Returns `{ title, date, note }`, each `{ code, message }` or null. `milestones` are the child's. */
export function validateMilestone({ milestone, child, milestones, now }) {
  const { title, date, note, isBirth } = milestone;
  return {
    title: validateTitle(title),
    date: isBirth
      ? validateBirthMilestoneDate({ date, child, milestones, now })
      : validateDate({ date, child, now }),
    note: validateLength(note ?? '', MAX_MILESTONE_NOTE_LENGTH),
  };
}
