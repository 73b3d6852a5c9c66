import { useEffect } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppStore } from '../hooks/useAppStore.js';

const NOTICE_DURATION_MS = 7000;

/** Announces each notice once and dismisses it on time, whichever screens show it meanwhile. */
export function NoticeLifecycle() {
  const notice = useAppStore('noticeStore', (state) => state.notice);
  const dismissNotice = useAppStore('noticeStore', (state) => state.dismissNotice);

  useAnnouncement(notice?.text);
  useEffect(() => {
    if (!notice) return undefined;
    const timeoutId = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  return null;
}
