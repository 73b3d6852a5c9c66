import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { MINUTE_MS, toCalendarDate } from '../../domain/time.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { useColors } from '../../hooks/useColors.js';
import { useNow } from '../../hooks/useNow.js';
import { WeekView } from '../week/WeekView.js';
import { ADD_BUTTON_CLEARANCE } from './AddEntryButton.js';
import { DayView } from './DayView.js';

const PERIOD_LABELS = { day: 'Day', week: 'Week' };
// The characters that fit beside the period switch on a small phone.
const MAX_TITLE_LENGTH = 13;

function PeriodSwitch({ period, onChange }) {
  const backgroundColor = useColors().surface;
  return (
    <View role="radiogroup" aria-label="Period" style={[styles.periodSwitch, { backgroundColor }]}>
      {Object.entries(PERIOD_LABELS).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          variant="surface"
          isSelected={value === period}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

export function DayScreen({ navigation }) {
  const child = useActiveChild();
  const today = toCalendarDate(useNow(MINUTE_MS));
  const [period, setPeriod] = useState('day');
  // Null follows today, also across midnight.
  const [earlierDate, setEarlierDate] = useState(null);
  const [tabPressCount, setTabPressCount] = useState(0);
  const date = earlierDate ?? today;

  // Pressing the tab returns to today, and the new key scrolls the timeline to now again.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        setEarlierDate(null);
        setTabPressCount((count) => count + 1);
      }),
    [navigation],
  );

  const changeDate = (nextDate) => setEarlierDate(nextDate < today ? nextDate : null);

  function openDay(dayDate) {
    changeDate(dayDate);
    setPeriod('day');
  }

  if (!child) return null;
  return (
    <Screen
      isScrollable={false}
      noticeOffset={ADD_BUTTON_CLEARANCE + SPACING.xs}
      contentStyle={period === 'week' && styles.weekContent}
      header={
        <TabHeader title={period} childName={child.name} maxTitleLength={MAX_TITLE_LENGTH}>
          <PeriodSwitch period={period} onChange={setPeriod} />
        </TabHeader>
      }
    >
      {period === 'day' ? (
        <DayView key={tabPressCount} child={child} date={date} onChangeDate={changeDate} />
      ) : (
        <WeekView child={child} date={date} onChangeDate={changeDate} onOpenDay={openDay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodSwitch: { flexDirection: 'row', borderRadius: RADIUS.pill },
  weekContent: { paddingHorizontal: 0, paddingBottom: 0 },
});
