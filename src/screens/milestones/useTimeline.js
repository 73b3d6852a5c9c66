import { useMemo } from 'react';
import { buildTimeline } from '../../domain/milestones/timeline.js';
import { useChild } from '../../hooks/useChild.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Returns `{ child, timeline, status, reload }`. `timeline` is empty until `status` is 'ready'. */
export function useTimeline(childId) {
  const child = useChild(childId);
  const { records, status, reload } = useRecords('milestones', { childId });
  const timeline = useMemo(
    () => (status === 'ready' ? buildTimeline(child, records) : []),
    [child, records, status],
  );
  return { child, timeline, status, reload };
}
