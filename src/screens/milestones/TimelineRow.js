import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { findPreset } from '../../constants/milestonePresets.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { formatDateAndAge, getNoteText, hasPhoto } from '../../domain/milestones/timeline.js';
import { MilestonePhoto } from './MilestonePhoto.js';

export const TimelineRow = memo(function TimelineRow({ milestone, child }) {
  const navigation = useNavigation();
  const { colors, dark: isNight } = useTheme();
  const lineColor = isNight ? colors.outline : colors.surface;
  const { icon, accent } = findPreset(milestone.kind);
  const dateText = formatDateAndAge(milestone, child);
  const noteText = getNoteText(milestone, child);

  const openScreen = (screen) =>
    navigation.navigate('Milestone', {
      screen,
      params: { childId: child.id, milestoneId: milestone.id },
    });
  const openDetail = () => openScreen('MilestoneDetail');

  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <IconBadge icon={icon} accent={accent} style={{ backgroundColor: colors.surface }} />
        {!milestone.isBirth && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <Card style={styles.card}>
        {hasPhoto(milestone) && (
          <Touchable
            label={`Open the photo of ${milestone.title}`}
            pressedScale={1}
            onPress={openDetail}
          >
            <MilestonePhoto milestone={milestone} aspectRatio={4 / 3} style={styles.thumbnail} />
          </Touchable>
        )}
        <View>
          <Touchable
            label={`${milestone.title}, ${dateText}`}
            pressedScale={0.98}
            onPress={openDetail}
            style={styles.texts}
          >
            <Text variant="title" style={styles.title}>
              {milestone.title}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {dateText}
            </Text>
            {noteText !== '' && (
              <Text numberOfLines={3} style={styles.note}>
                {noteText}
              </Text>
            )}
          </Touchable>
          <IconButton
            icon="share-variant-outline"
            label={`Share ${milestone.title}`}
            variant="text"
            accent="primary"
            onPress={() => openScreen('MilestoneShare')}
            style={styles.share}
          />
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  axis: { alignItems: 'center' },
  line: { flex: 1, width: 3 },
  card: { flex: 1, gap: 0, padding: 0, marginBottom: SPACING.md },
  thumbnail: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  texts: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  title: { marginRight: MIN_TOUCH_SIZE - SPACING.md },
  note: { marginTop: SPACING.xs },
  share: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
