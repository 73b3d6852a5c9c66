import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { MINUTE_MS, toCalendarDate } from '../../domain/time.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { useNow } from '../../hooks/useNow.js';
import { WeekView } from '../week/WeekView.js';
import { ADD_BUTTON_CLEARANCE } from './AddEntryButton.js';
import { DayHeader } from './DayHeader.js';
import { DayView } from './DayView.js';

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
      header={<DayHeader child={child} period={period} onChangePeriod={setPeriod} />}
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
  weekContent: { paddingHorizontal: 0, paddingBottom: 0 },
});
