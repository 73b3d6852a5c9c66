import { getNoteText } from './timeline.js';

// Font sizes in pixels of the 1080 × 1350 card. Longer text is set smaller, so that none is cut.
const TITLE_SIZES = [
  { maxColumnCount: 16, withPhoto: 92, withoutPhoto: 112 },
  { maxColumnCount: 36, withPhoto: 68, withoutPhoto: 80 },
  { maxColumnCount: 60, withPhoto: 56, withoutPhoto: 58 },
  { maxColumnCount: Infinity, withPhoto: 46, withoutPhoto: 46 },
];
const NOTE_SIZES = [
  { maxColumnCount: 100, withPhoto: 38, withoutPhoto: 42 },
  { maxColumnCount: 250, withPhoto: 32, withoutPhoto: 36 },
  { maxColumnCount: 500, withPhoto: 28, withoutPhoto: 30 },
  { maxColumnCount: Infinity, withPhoto: 24, withoutPhoto: 24 },
];
const SMALL_ICON_SIZE_PX = 150;
const LARGE_ICON_SIZE_PX = 300;

// East Asian characters are twice as wide as Latin ones. An emoji already has a length of 2.
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7af\uff00-\uffef]/g;

function getFontSizePx(text, sizes, hasPhoto) {
  const columnCount = text.length + (text.match(FULL_WIDTH_CHARACTER)?.length ?? 0);
  const { withPhoto, withoutPhoto } = sizes.find(
    ({ maxColumnCount }) => columnCount <= maxColumnCount,
  );
  return hasPhoto ? withPhoto : withoutPhoto;
}

/** Returns the note of a share card, and the sizes that depend on the length of its texts. */
export function getCardContent({ child, milestone, hasPhoto }) {
  // Line breaks would make the height of the note unbounded.
  const note = getNoteText(milestone, child).replace(/\s+/g, ' ').trim();
  return {
    titleSizePx: getFontSizePx(milestone.title, TITLE_SIZES, hasPhoto),
    note,
    iconSizePx:
      note.length > NOTE_SIZES[0].maxColumnCount ? SMALL_ICON_SIZE_PX : LARGE_ICON_SIZE_PX,
    noteSizePx: getFontSizePx(note, NOTE_SIZES, hasPhoto),
  };
}
