import { useEffect, useRef, useState } from 'react';

/**
 * Keeps a conversation scrolled to its end, or to the first line of a reply that does not fit.
 * An anchor's distance is measured from the end of the content, so prepending does not move it.
 */
export function useScrollAnchor(lastMessage) {
  const scrollViewRef = useRef(null);
  // After a drag, the keyboard or a notice resizes the viewport without moving the content.
  const hasDraggedRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [lastMessageHeight, setLastMessageHeight] = useState(0);
  // `{ distance, lastMessage }`, which applies until `lastMessage` changes.
  const [pageAnchor, setPageAnchor] = useState(null);

  function getAnchorDistance() {
    if (!lastMessage) return contentHeight;
    if (pageAnchor?.lastMessage === lastMessage) return pageAnchor.distance;
    return lastMessage.role === 'assistant' ? lastMessageHeight : 0;
  }

  const offsetY = Math.max(0, contentHeight - Math.max(viewportHeight, getAnchorDistance()));

  useEffect(() => {
    if (!hasDraggedRef.current) scrollViewRef.current.scrollTo({ y: offsetY, animated: false });
  }, [offsetY]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange(width, height) {
        hasDraggedRef.current = false;
        setContentHeight(height);
      },
      onScrollBeginDrag() {
        hasDraggedRef.current = true;
      },
    },
    measureLastMessage: ({ nativeEvent }) => setLastMessageHeight(nativeEvent.layout.height),
    /** Keeps the first message in the middle of the viewport once earlier ones are prepended. */
    anchorToFirstMessage: () =>
      setPageAnchor({ distance: contentHeight + viewportHeight / 2, lastMessage }),
  };
}
