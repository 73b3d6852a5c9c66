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
import { RADIUS, SPACING } from '../../constants/theme.js';
import { formatDateAndAge, getNoteText, hasPhoto } from '../../domain/milestones/timeline.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { MilestoneLoader } from './MilestoneLoader.js';
import { MilestonePhoto } from './MilestonePhoto.js';
import { usePhotoAspectRatio } from './usePhotoAspectRatio.js';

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
        <Card>
          {!hasPhoto(milestone) && (
            <IconBadge icon={icon} accent={accent} size={96} style={styles.badge} />
          )}
          <View>
            <Text variant="headline" role="heading" align="center" maxFontSizeMultiplier={1.2}>
              {milestone.title}
            </Text>
            <Text color="onSurfaceVariant" align="center">
              {formatDateAndAge(milestone, child)}
            </Text>
          </View>
          <MilestonePhoto
            milestone={milestone}
            aspectRatio={aspectRatio ?? 1}
            style={styles.photo}
          />
          {noteText !== '' && (
            <Text selectable style={styles.note}>
              {noteText}
            </Text>
          )}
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
  badge: { alignSelf: 'center', marginTop: SPACING.sm },
  photo: { borderRadius: RADIUS.field },
  note: { alignSelf: 'center', maxWidth: '100%' },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
