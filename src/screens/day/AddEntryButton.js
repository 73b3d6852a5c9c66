import { setHours } from 'date-fns/setHours';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { formatRelativeDate } from '../../domain/format.js';
import { findActiveTimer } from '../../domain/log/timers.js';
import { parseCalendarDate, toCalendarDate } from '../../domain/time.js';
import { EntryTypeTiles } from '../log/EntryTypeTiles.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';

const BUTTON_SIZE = 56;
const EARLIER_DAY_START_HOUR = 12;

/** The bottom padding that lets content scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.md;

/** A floating button that adds an entry of any type on `date`. */
export function AddEntryButton({ child, entries, date, now }) {
  const { openNewEntry } = useOpenEntrySheet();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const day = parseCalendarDate(date);

  function getPastStart(type) {
    if (date !== toCalendarDate(now)) return setHours(day, EARLIER_DAY_START_HOUR).toISOString();
    // While a timer runs, another entry of its type can only be a past one.
    return findActiveTimer(entries, type, now)?.startAt;
  }

  function selectType(type) {
    setIsChoosingType(false);
    openNewEntry({ childId: child.id, type, startAt: getPastStart(type) });
  }

  return (
    <>
      <IconButton
        icon="plus"
        label="Add an entry"
        variant="primary"
        size={BUTTON_SIZE}
        onPress={() => setIsChoosingType(true)}
        style={styles.button}
      />
      {isChoosingType && (
        <ModalSheet
          title="Add an entry"
          subtitle={`${formatRelativeDate(day, now)}, for ${child.name}`}
          onClose={() => setIsChoosingType(false)}
        >
          <EntryTypeTiles onSelectType={selectType} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
