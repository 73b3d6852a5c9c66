import { toCalendarDate } from '../time.js';

// ASCII punctuation includes every character that a file system or a URI reserves.
const UNSAFE_CHARACTER_PATTERN = /[^a-z0-9\u00C0-\uFFFF]+/gi;

/** Returns a name such as "Mia-Rose-report-2026-01-09.pdf". */
export function buildFileName({ child, label, extension, now }) {
  const baseName = `${child.name} ${label} ${toCalendarDate(now)}`;
  return `${baseName.replace(UNSAFE_CHARACTER_PATTERN, '-').replace(/^-/, '')}.${extension}`;
}
