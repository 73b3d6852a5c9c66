import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { formatDuration } from '../../domain/format.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';

// A tick of the counter does not redraw the mascot.
const MemoizedMascot = memo(Mascot);

/** "2 h 5 min" with large numbers and small units. */
function DurationText({ minutes, isCompact }) {
  const numberVariant = isCompact ? 'headline' : 'display';
  const parts = formatDuration(minutes).match(/\d+|\D+/g);

  return (
    <Text variant={numberVariant} maxFontSizeMultiplier={1.2}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="title" maxFontSizeMultiplier={1.2} style={styles.unit}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function MascotRow({ label, pose, isCompact, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        {children}
      </View>
      <MemoizedMascot pose={pose} size={isCompact ? 84 : 112} />
    </View>
  );
}

/** The time since `sleep` began or ended. A press opens `sleep`, to correct that time. */
export function SleepCounter({ sleep, label, minutes, caption, pose, isCompact }) {
  const { openEntry } = useOpenEntrySheet();

  return (
    <Touchable
      label={`${label} ${formatDuration(minutes)}, ${caption}`}
      pressedScale={0.98}
      onPress={() => openEntry(sleep)}
    >
      <MascotRow label={label} pose={pose} isCompact={isCompact}>
        <DurationText minutes={minutes} isCompact={isCompact} />
        <View style={styles.row}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.25}
            style={styles.caption}
          >
            {caption}
          </Text>
          <Icon name="pencil-outline" size={16} color="onSurfaceVariant" />
        </View>
      </MascotRow>
    </Touchable>
  );
}

export const EmptySleepCounter = ({ message, pose, isCompact }) => (
  <MascotRow label="Time awake" pose={pose} isCompact={isCompact}>
    <Text variant="title">{message}</Text>
  </MascotRow>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  caption: { flexShrink: 1 },
  // A nested text with its own lineHeight would shorten the whole line on a phone.
  unit: { lineHeight: undefined },
});
