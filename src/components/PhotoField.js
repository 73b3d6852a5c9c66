import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useColors } from '../hooks/useColors.js';
import { useServices } from '../hooks/useServices.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { FieldError } from './FieldError.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Photo } from './Photo.js';

/**
 * Picks a photo from the library or the camera. `shape` is 'circle' or 'wide'. `onChange` receives
 * the record fields `{ localPhotoPath, photoUri }`; a null `photoUri` makes sync upload the photo.
 * The form that holds the path calls usePhotoRelease.
 */
export function PhotoField({ localPhotoPath, shape = 'wide', onChange }) {
  const colors = useColors();
  const { links, photos } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const picking = useAsyncAction(async (source) => {
    const result = await photos.pickPhoto(source);
    setIsDenied(result.status === 'denied');
    if (result.status !== 'picked') return;
    onChange({ localPhotoPath: result.localPhotoPath, photoUri: null });
  });

  const isCircle = shape === 'circle';
  const hasFrame = isCircle || Boolean(localPhotoPath) || picking.isRunning;
  const emptyFrame = (
    <View
      style={[
        styles.empty,
        isCircle ? styles.circle : styles.emptyWide,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {picking.isRunning ? (
        <ActivityIndicator aria-label="Adding the photo" color={colors.primary} />
      ) : (
        <Icon
          name={isCircle ? 'baby-face-outline' : 'image-outline'}
          size={44}
          color="onSurfaceVariant"
        />
      )}
    </View>
  );

  return (
    <View style={styles.field}>
      {hasFrame && (
        <View style={isCircle && styles.centered}>
          <Photo
            aria-label="Chosen photo"
            localPhotoPath={localPhotoPath}
            fallback={emptyFrame}
            style={styles[shape]}
          />
          {localPhotoPath && (
            <IconButton
              icon="trash-can-outline"
              label="Remove photo"
              variant="muted"
              onPress={() => onChange({ localPhotoPath: null, photoUri: null })}
              style={isCircle ? styles.removeFromCircle : styles.removeFromWide}
            />
          )}
        </View>
      )}
      <View style={styles.sources}>
        <Button
          label="Choose photo"
          icon="image-outline"
          variant="tonal"
          isCompact
          onPress={() => picking.run('library')}
          style={styles.source}
        />
        <Button
          label="Camera"
          icon="camera-outline"
          variant="tonal"
          isCompact
          onPress={() => picking.run('camera')}
          style={styles.source}
        />
      </View>
      {isDenied && (
        <Banner
          tone="warning"
          title="The camera is turned off for Fennlet"
          message="Allow it in Settings, or go on without a photo."
        >
          <Button
            label="Open Settings"
            variant="surface"
            isCompact
            onPress={links.openSettings}
            style={styles.settingsButton}
          />
        </Banner>
      )}
      <FieldError
        message={picking.error && 'Couldn’t add that photo. Try another one, or go on without.'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  centered: { alignSelf: 'center' },
  circle: { width: 104, height: 104, borderRadius: RADIUS.pill },
  wide: { width: '100%', height: 190, borderRadius: RADIUS.field },
  empty: { alignItems: 'center', justifyContent: 'center' },
  emptyWide: { height: 96, borderRadius: RADIUS.field },
  removeFromCircle: { position: 'absolute', right: -SPACING.xl, bottom: -SPACING.xs },
  removeFromWide: { position: 'absolute', right: SPACING.sm, top: SPACING.sm },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  source: { flexGrow: 1 },
  settingsButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
