import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';

export function Greeting({ hasMessages }) {
  const mascotSize = useIsShortScreen() ? 88 : 150;

  if (hasMessages) {
    return (
      <View style={styles.mascotArea}>
        <Mascot pose="listening" size={mascotSize} />
      </View>
    );
  }
  return (
    <EmptyState
      pose="listening"
      mascotSize={mascotSize}
      title="I’m all ears"
      message="Ask about feeding, sleep, fussiness or diapers."
    />
  );
}

const styles = StyleSheet.create({
  mascotArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
