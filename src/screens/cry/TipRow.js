import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { findLastEntry, findRunningTimer } from '../../domain/entryQueries.js';
import { ENTRY_TYPE_LABELS, SIDE_LABELS } from '../../domain/log/describeEntry.js';
import { suggestNextSide } from '../../domain/log/suggestNextSide.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';
import { selectRecentEntries } from '../../store/entryStore.js';

const TipButton = (buttonProps) => <Button variant="tonal" isCompact {...buttonProps} />;

function TimerTipRow({ childId, type, rowProps }) {
  const entries = useAppStore('entryStore', selectRecentEntries(childId));
  const startTimer = useAppStore('entryStore', (state) => state.startTimer);
  const navigation = useNavigation();
  const showFailure = useFailureNotice();

  const timer = findRunningTimer(entries, type);
  const side = type === 'breast' ? suggestNextSide(entries) : undefined;
  const label = timer ? 'Open' : 'Start';

  function handlePress() {
    if (timer) navigation.navigate('LogEntry', { childId, type, entry: timer });
    else startTimer({ childId, type, side }).catch(showFailure);
  }

  function getSubtitle() {
    if (timer) return 'The timer is running';
    return side && findLastEntry(entries, 'breast')
      ? `${SIDE_LABELS[side]} is next`
      : rowProps.subtitle;
  }

  return (
    <FeatureRow {...rowProps} subtitle={getSubtitle()}>
      <TipButton
        label={label}
        accessibilityLabel={`${label} ${ENTRY_TYPE_LABELS[type].toLowerCase()} timer`}
        onPress={handlePress}
      />
    </FeatureRow>
  );
}

function EntryButton({ childId, type }) {
  const navigation = useNavigation();
  return (
    <TipButton
      label="Log"
      accessibilityLabel={`Log ${ENTRY_TYPE_LABELS[type].toLowerCase()}`}
      onPress={() => navigation.navigate('LogEntry', { childId, type })}
    />
  );
}

function SoundButton({ title, trackId }) {
  const toggleTrack = useAppStore('soundStore', (state) => state.toggleTrack);
  const isPlaying = useAppStore(
    'soundStore',
    (state) => state.status === 'playing' && state.trackId === trackId,
  );
  return (
    <TipButton
      label={isPlaying ? 'Pause' : 'Play'}
      accessibilityLabel={isPlaying ? 'Pause the sound' : title}
      onPress={() => toggleTrack(trackId)}
    />
  );
}

export function TipRow({ childId, tip: { title, detail, icon, accent, action = {} } }) {
  const rowProps = { title, subtitle: detail, icon, accent };
  if (action.timerType) {
    return <TimerTipRow childId={childId} type={action.timerType} rowProps={rowProps} />;
  }

  return (
    <FeatureRow {...rowProps}>
      {action.entryType && <EntryButton childId={childId} type={action.entryType} />}
      {action.trackId && <SoundButton title={title} trackId={action.trackId} />}
    </FeatureRow>
  );
}
