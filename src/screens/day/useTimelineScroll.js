import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SPACING } from '../../constants/theme.js';
import { ADD_BUTTON_CLEARANCE } from './AddEntryButton.js';

const getPositionKey = ({ entry }) => `${entry.id}/${entry.startAt}`;

/**
 * Scrolls a timeline to now, or else to its first item, and later to each entry that this phone
 * adds or moves. Returns the ScrollView's `scrollRef` and `handleLayout`, and `isMeasured`.
 */
export function useTimelineScroll({ items, nowTop }) {
  const scrollRef = useRef(null);
  const previousItemsRef = useRef(items);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMeasured = viewportHeight > 0;

  const scrollToOffset = (offset) =>
    scrollRef.current.scrollTo({ y: Math.max(0, offset), animated: false });

  const scrollToInitialOffset = useEffectEvent(() => {
    if (nowTop === null) scrollToOffset(items[0].top);
    // The now line goes just above the add button, which leaves most space for the latest entries.
    else scrollToOffset(nowTop - viewportHeight + ADD_BUTTON_CLEARANCE + SPACING.xl);
  });
  useEffect(() => {
    if (isMeasured) scrollToInitialOffset();
  }, [isMeasured]);

  useEffect(() => {
    const previousKeys = new Set(previousItemsRef.current.map(getPositionKey));
    previousItemsRef.current = items;
    const savedItem = items.find(
      (item) => item.entry.isPending && !previousKeys.has(getPositionKey(item)),
    );
    if (savedItem) scrollToOffset(savedItem.top - viewportHeight / 3);
  }, [items, viewportHeight]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab has a height of 0.
    if (layout.height > 0) setViewportHeight(layout.height);
  }

  return { scrollRef, handleLayout, isMeasured };
}
