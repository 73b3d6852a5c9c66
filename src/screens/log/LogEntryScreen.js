import { useEffect } from 'react';
import { useChild } from '../../hooks/useChild.js';
import { EntrySheet } from './EntrySheet.js';

/** Route parameters: `childId`, `type`, and either the `entry` to edit or an optional `startAt`. */
export function LogEntryScreen({ navigation, route }) {
  const { childId, type, entry, startAt } = route.params;
  const child = useChild(childId);

  // Another phone can delete the child while the sheet is open.
  useEffect(() => {
    if (!child) navigation.goBack();
  }, [child, navigation]);

  if (!child) return null;
  return (
    <EntrySheet key={entry?.id ?? type} child={child} type={type} entry={entry} startAt={startAt} />
  );
}
