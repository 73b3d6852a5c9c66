import { useEffect, useRef, useState } from 'react';
import { SPACING } from '../../constants/theme.js';

const NOTICE_HEIGHT = 56;
// A notice can overlap the padding of the cards above it and of the footer below it.
const NOTICE_OVERLAP = SPACING.sm;

/**
 * Keeps the stop buttons of Home's cards in view and uncovered where the cards fill the screen.
 * Returns the `scrollViewProps` of the cards and the screen's `noticeOffset`.
 */
export function useCardsLayout({ hasFeedTimer }) {
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  const freeHeight = viewportHeight - cardsHeight;

  // The feed timer is in the last row, and the sleep timer is in the first.
  const scrollOffset = hasFeedTimer ? Math.max(0, -freeHeight) : 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  const hasSpaceBelowCards = freeHeight >= NOTICE_HEIGHT - 2 * NOTICE_OVERLAP;
  const topNoticeOffset = viewportHeight - NOTICE_HEIGHT - SPACING.md;

  return {
    noticeOffset: hasSpaceBelowCards ? -NOTICE_OVERLAP : topNoticeOffset,
    scrollViewProps: {
      ref: scrollRef,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setCardsHeight(height),
    },
  };
}
