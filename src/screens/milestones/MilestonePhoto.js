import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Photo } from '../../components/Photo.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { hasPhoto } from '../../domain/milestones/timeline.js';
import { useColors } from '../../hooks/useColors.js';

/** The top of a milestone's card. Renders nothing for a milestone without a photo. */
export function MilestonePhoto({ milestone, resizeMode, style }) {
  const frameStyle = [styles.frame, { backgroundColor: useColors().surfaceVariant }];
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
      resizeMode={resizeMode}
      style={[frameStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  fallback: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
});
