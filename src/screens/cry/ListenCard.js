import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { describeReadAllowance } from '../../domain/cry/readAllowance.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';
import { useNow } from '../../hooks/useNow.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useOpenListen } from './useOpenListen.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

const REGULAR_SIZES = { padding: SPACING.md, halo: 6, microphone: 64, icon: 34 };
const COMPACT_SIZES = { padding: SPACING.sm, halo: 4, microphone: 44, icon: 26 };

export function ListenCard({ child, isCompact = false }) {
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const colors = useColors();
  const navigation = useNavigation();
  const openListen = useOpenListen(child.id);
  const settings = useAppStore('settingsStore', (state) => state.settings);
  const allowance = describeReadAllowance(settings, useNow(MINUTE_MS));

  return (
    <LinearGradient
      colors={colors.listenGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      <Touchable
        label={`Listen to cry, ${allowance}`}
        pressedScale={0.97}
        onPress={openListen}
        style={[styles.listenButton, { paddingVertical: sizes.padding }]}
      >
        <View
          style={[styles.halo, { padding: sizes.halo, backgroundColor: colors.translucentWhite }]}
        >
          <View
            style={[
              styles.microphone,
              { width: sizes.microphone, backgroundColor: colors.microphone },
            ]}
          >
            <Icon name="microphone" size={sizes.icon} color="onMicrophone" />
          </View>
        </View>
        <View style={styles.texts}>
          <Text variant="title" color="onListenGradient">
            Listen to cry
          </Text>
          <Text variant="caption" color="onListenGradient">
            {allowance}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="history"
        label="Cry history"
        accent="onListenGradient"
        onPress={() =>
          navigation.navigate('Cry', { screen: 'CryHistory', params: { childId: child.id } })
        }
        style={{ backgroundColor: colors.translucentWhite }}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    paddingRight: SPACING.lg,
  },
  listenButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  halo: { borderRadius: RADIUS.pill },
  microphone: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1 },
});
