import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { useAppStore } from '../../hooks/useAppStore.js';

/** Opens above any screen when the first sound starts, which a cry result's tip can also do. */
export function SoundSafetyNote() {
  const isVisible = useAppStore(
    'soundStore',
    (state) => !state.hasSeenSafetyNote && state.status === 'playing',
  );
  const dismissSafetyNote = useAppStore('soundStore', (state) => state.dismissSafetyNote);

  if (!isVisible) return null;

  return (
    <ModalSheet
      title="Gentle on little ears"
      footer={<Button label="Got it" onPress={dismissSafetyNote} />}
      onClose={dismissSafetyNote}
    >
      <Mascot pose="tired" size={120} style={styles.mascot} />
      <FeatureRow
        icon="arrow-expand-horizontal"
        accent="sleep"
        title="Keep the phone 2 m from your baby"
        subtitle="That’s about 7 feet. Never put a phone or speaker in the crib."
      />
      <FeatureRow
        icon="volume-medium"
        title="Keep the volume low"
        subtitle="You should be able to talk softly over it."
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  mascot: { alignSelf: 'center' },
});
