import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { HeaderTitles } from '../../components/HeaderTitles.js';
import { IconBadge } from '../../components/IconBadge.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { findPreset } from '../../constants/milestonePresets.js';
import { SPACING } from '../../constants/theme.js';
import { formatDateAndAge, getNoteText, hasPhoto } from '../../domain/milestones/timeline.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { MilestoneLoader } from './MilestoneLoader.js';
import { MilestonePhoto } from './MilestonePhoto.js';
import { usePhotoAspectRatio } from './usePhotoAspectRatio.js';

// A narrower photo is fitted into a frame of this ratio, so that the title stays in view.
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;

function MilestoneDetail({ child, milestone }) {
  const navigation = useNavigation();
  const deleteMilestone = useAppStore('milestoneStore', (state) => state.deleteMilestone);
  const { isLoading, aspectRatio } = usePhotoAspectRatio(milestone.localPhotoPath);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { icon, accent } = findPreset(milestone.kind);
  const noteText = getNoteText(milestone, child);

  const openForm = () => navigation.navigate('MilestoneForm', { childId: child.id, milestone });
  const openShare = () =>
    navigation.navigate('MilestoneShare', { childId: child.id, milestoneId: milestone.id });

  async function confirmDeletion() {
    await deleteMilestone(milestone);
    navigation.goBack();
  }

  const header = (
    <ScreenHeader center={<HeaderTitles title="Milestone" subtitle={child.name} />}>
      {!milestone.isBirth && (
        <IconButton
          icon="trash-can-outline"
          label="Delete milestone"
          accent="error"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
    </ScreenHeader>
  );

  const footer = (
    <View style={styles.actions}>
      <Button
        label="Edit"
        icon="pencil-outline"
        variant="surface"
        onPress={openForm}
        style={styles.action}
      />
      <Button
        label="Share"
        icon="share-variant-outline"
        onPress={openShare}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      {!isLoading && (
        <Card style={styles.card}>
          <MilestonePhoto
            milestone={milestone}
            resizeMode="contain"
            style={{ aspectRatio: Math.max(aspectRatio ?? 1, MIN_PHOTO_ASPECT_RATIO) }}
          />
          <View style={styles.texts}>
            {!hasPhoto(milestone) && (
              <IconBadge icon={icon} accent={accent} size={96} style={styles.badge} />
            )}
            <Text variant="headline" role="heading" align="center">
              {milestone.title}
            </Text>
            <Text color="onSurfaceVariant" align="center">
              {formatDateAndAge(milestone, child)}
            </Text>
            {noteText !== '' && (
              <Text selectable style={styles.note}>
                {noteText}
              </Text>
            )}
          </View>
        </Card>
      )}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this milestone?"
          message={`“${milestone.title}” will be removed from Fennlet, with its photo and note. This can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function MilestoneDetailScreen({ route }) {
  return (
    <MilestoneLoader {...route.params}>
      {(records) => <MilestoneDetail {...records} />}
    </MilestoneLoader>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: { gap: 0, padding: 0 },
  texts: { padding: SPACING.xl, paddingTop: SPACING.md },
  badge: { alignSelf: 'center', marginVertical: SPACING.md },
  note: { alignSelf: 'center', maxWidth: '100%', marginTop: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
