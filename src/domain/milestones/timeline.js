import { formatAge, getAgeMonths } from '../age.js';
import { createBirthMilestone } from '../birthMilestone.js';
import { formatFullDate } from '../format.js';
import { parseCalendarDate } from '../time.js';

const SUGGESTION_COUNT = 3;

// The id orders the milestones of one date identically on every phone.
const getSortKey = ({ date, id }) => `${date} ${id}`;

/** Returns `milestones` newest first. "Born" is always present, last, and on the birth date. */
export function buildTimeline(child, milestones) {
  // Sync can deliver the child before its "Born" record.
  const birthMilestone = milestones.find(({ isBirth }) => isBirth) ?? createBirthMilestone(child);
  const laterMilestones = milestones
    .filter(({ isBirth }) => !isBirth)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  return [...laterMilestones, { ...birthMilestone, date: child.birthDate }];
}

/** Also true for a photo from another phone that has not been downloaded yet. */
export const hasPhoto = ({ localPhotoPath, photoUri }) => Boolean(localPhotoPath || photoUri);

/** Returns the note, or an empty string. "Born" has a greeting until the parent writes a note. */
export const getNoteText = ({ note, isBirth }, { name }) =>
  note || (isBirth ? `Welcome to the world, ${name}.` : '');

/** Returns "21 December 2026 · 6 weeks old". The age is omitted on or before the birth date. */
export function formatDateAndAge({ date }, { birthDate }) {
  const day = parseCalendarDate(date);
  const dateText = formatFullDate(day);
  return date > birthDate ? `${dateText} · ${formatAge(birthDate, day)} old` : dateText;
}

/** Returns the unrecorded `presets` that most recently began to suit the child's age. */
export function suggestPresets({ presets, child, milestones, now }) {
  const childAgeMonths = getAgeMonths(child.birthDate, now);
  const suitsAge = ({ ageMonths: [start, end] }) => start <= childAgeMonths && childAgeMonths < end;
  const isRecorded = (preset) =>
    milestones.some(
      ({ kind, title }) =>
        kind === preset.kind || title.toLowerCase() === preset.title.toLowerCase(),
    );
  return presets
    .filter((preset) => suitsAge(preset) && !isRecorded(preset))
    .sort((first, second) => second.ageMonths[0] - first.ageMonths[0])
    .slice(0, SUGGESTION_COUNT);
}
