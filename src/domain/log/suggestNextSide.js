const OPPOSITE_SIDES = { left: 'right', right: 'left' };

/** Returns the opposite of the last one-sided breast feed, or 'left' when there is none. */
export function suggestNextSide(entries) {
  const lastFeed = entries.findLast(({ type, side }) => type === 'breast' && OPPOSITE_SIDES[side]);
  return lastFeed ? OPPOSITE_SIDES[lastFeed.side] : 'left';
}
