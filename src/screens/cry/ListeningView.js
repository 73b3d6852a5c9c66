import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { getShortName } from '../../domain/childName.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { LevelMeter } from './LevelMeter.js';
import { ListeningRing } from './ListeningRing.js';

export function ListeningView({ child }) {
  const isShortScreen = useIsShortScreen();
  const hasHeardCry = useAppStore('listeningStore', (state) => state.hasHeardCry);
  useKeepAwake();

  return (
    <View style={styles.view}>
      <ListeningRing size={isShortScreen ? 210 : 320} />
      <LevelMeter height={isShortScreen ? 44 : 64} />
      <View style={styles.texts}>
        <Text variant="headline" align="center" maxFontSizeMultiplier={1}>
          {hasHeardCry ? `I can hear ${getShortName(child)}` : 'I’m all ears'}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          Hold your phone close. Just a moment.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
