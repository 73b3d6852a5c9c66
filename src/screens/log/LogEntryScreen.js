import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChild } from '../../hooks/useChild.js';
import { EntrySheet } from './EntrySheet.js';

const CLOSE_DELAY_MS = 250;

/** Closes the route after a delay, so that a repeated tap on Save reaches no control behind it. */
function ClosingOverlay() {
  const navigation = useNavigation();

  // Without focus, goBack would close the screen above this one.
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [navigation]),
  );

  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Route parameters: `childId`, `type`, and either the `entry` to edit or an optional `startAt`. */
export function LogEntryScreen({ route }) {
  const { childId, type, entry, startAt } = route.params;
  const child = useChild(childId);
  const [isWritten, setIsWritten] = useState(false);

  // Another phone can delete the child while the sheet is open.
  if (isWritten || !child) return <ClosingOverlay />;
  return (
    <EntrySheet
      key={entry?.id ?? type}
      child={child}
      type={type}
      entry={entry}
      startAt={startAt}
      onWritten={() => setIsWritten(true)}
    />
  );
}
