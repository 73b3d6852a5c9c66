import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useChild } from '../../hooks/useChild.js';
import { EntrySheet } from './EntrySheet.js';
import { TapBlocker } from './TapBlocker.js';

/**
 * Route parameters: `childId`, `type`, and either the `entry` to edit or an optional `startAt`.
 * The save buttons lie over the quick-log tiles and the tab bar, so taps are blocked briefly after
 * the sheet opens and after it saves.
 */
export function LogEntryScreen({ navigation, route }) {
  const { childId, type, entry, startAt } = route.params;
  const child = useChild(childId);
  const isFocused = useIsFocused();
  const [isOpening, setIsOpening] = useState(true);
  const [isWritten, setIsWritten] = useState(false);

  // Another phone can delete the child. Without focus, goBack would close the screen above this one.
  if (isWritten || !child) return isFocused && <TapBlocker onTimeout={navigation.goBack} />;

  return (
    <>
      <EntrySheet
        key={entry?.id ?? type}
        child={child}
        type={type}
        entry={entry}
        startAt={startAt}
        onWritten={() => setIsWritten(true)}
      />
      {isOpening && <TapBlocker onTimeout={() => setIsOpening(false)} />}
    </>
  );
}
