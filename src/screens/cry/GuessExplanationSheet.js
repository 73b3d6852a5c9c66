import { Button } from '../../components/Button.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { Banner } from '../../components/Banner.js';

export function GuessExplanationSheet({ onClose }) {
  return (
    <ModalSheet
      title="How Fen guesses"
      footer={<Button label="Got it" onPress={onClose} />}
      onClose={onClose}
    >
      <FeatureRow
        icon="ear-hearing"
        title="The sound"
        subtitle="It tells Fen that your baby is crying, but very little about why."
      />
      <FeatureRow
        icon="clock-outline"
        accent="sleep"
        title="Your log"
        subtitle="The biggest clue: the last feed, sleep and diaper, and what usually comes next. With no log, Fen goes by age."
      />
      <FeatureRow
        icon="heart-outline"
        accent="comfort"
        title="Your answers"
        subtitle="Fen remembers what helped at similar moments. Only you can teach Fen when it’s a cuddle."
      />
      <Banner message="A read is a best guess, and can’t tell if your baby is ill. You know your baby best." />
    </ModalSheet>
  );
}
