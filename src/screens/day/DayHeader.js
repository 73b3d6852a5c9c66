import { StyleSheet, View } from 'react-native';
import { ChildSwitchButton } from '../../components/ChildSwitchButton.js';
import { Chip } from '../../components/Chip.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';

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
          style={styles.period}
        />
      ))}
    </View>
  );
}

export function DayHeader({ child, period, onChangePeriod }) {
  const visibleChildren = useAppStore('childStore', (state) => state.visibleChildren);
  // The child switch displaces the title, so it appears only when several children are being logged.
  const hasChildSwitch = useAppStore(
    'entryStore',
    (state) =>
      visibleChildren.filter(({ id }) => state.recentEntriesByChildId[id]?.length).length > 1,
  );

  return (
    <TabHeader
      title={period}
      childName={child.name}
      maxTitleLength={hasChildSwitch ? 0 : MAX_TITLE_LENGTH}
    >
      <View style={styles.controls}>
        {hasChildSwitch && <ChildSwitchButton />}
        <PeriodSwitch period={period} onChange={onChangePeriod} />
      </View>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm },
  periodSwitch: { flexDirection: 'row', borderRadius: RADIUS.pill },
  period: { paddingHorizontal: 14 },
});
