import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Photo } from '../../components/Photo.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { hasPhoto } from '../../domain/milestones/timeline.js';
import { useColors } from '../../hooks/useColors.js';

/** Renders nothing for a milestone without a photo, and a message when its file is missing. */
export function MilestonePhoto({ milestone, aspectRatio, style }) {
  const frameStyle = [styles.frame, { backgroundColor: useColors().surfaceVariant }, style];
  const { title, localPhotoPath, photoUri } = milestone;
  if (!hasPhoto(milestone)) return null;

  const fallback = (
    <View style={[frameStyle, styles.fallback]}>
      <Icon name="image-off-outline" size={28} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {photoUri ? 'This photo isn’t on this phone yet' : 'This photo isn’t on this phone'}
      </Text>
    </View>
  );

  return (
    <Photo
      accessible
      aria-label={`Photo of ${title}`}
      localPhotoPath={localPhotoPath}
      fallback={fallback}
      // Android then decodes the file at the displayed size.
      resizeMethod="resize"
      style={[frameStyle, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
  fallback: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
});
