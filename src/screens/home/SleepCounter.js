import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { formatDuration } from '../../domain/format.js';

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

/** A duration beside the mascot. Without `minutes`, it says that the duration is unknown. */
export function SleepCounter({ label, minutes, caption, pose, isEditable, isCompact }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        {minutes === undefined ? (
          <Text variant="title">No recent sleep</Text>
        ) : (
          <DurationText minutes={minutes} isCompact={isCompact} />
        )}
        {caption && (
          <View style={styles.row}>
            <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
              {caption}
            </Text>
            {isEditable && <Icon name="pencil-outline" size={16} color="onSurfaceVariant" />}
          </View>
        )}
      </View>
      <MemoizedMascot pose={pose} size={isCompact ? 84 : 128} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  caption: { flexShrink: 1 },
  // A nested text with its own lineHeight would shorten the whole line on a phone.
  unit: { lineHeight: undefined },
});
