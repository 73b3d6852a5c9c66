import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useColors } from '../hooks/useColors.js';
import { Photo } from './Photo.js';
import { Text } from './Text.js';

const ACCENTS = ['breast', 'diaper', 'sleep', 'solids', 'pumping'];

/** The child's photo, or its initial in a color that differs from its siblings'. */
export function Avatar({ child, size = 44 }) {
  const colors = useColors();
  const childIndex = useAppStore('childStore', (state) =>
    state.children.findIndex(({ id }) => id === child.id),
  );
  const accent = ACCENTS[Math.max(0, childIndex) % ACCENTS.length];
  const circleStyle = [styles.circle, { width: size, height: size }];
  const [initial = ''] = child.name.trim();

  const initialCircle = (
    <View aria-hidden style={[circleStyle, { backgroundColor: colors[`${accent}Container`] }]}>
      <Text
        variant="subtitle"
        color={accent}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );

  return (
    <Photo
      aria-hidden
      localPhotoPath={child.localPhotoPath}
      fallback={initialCircle}
      style={circleStyle}
    />
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
