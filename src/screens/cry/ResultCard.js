import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { getShortName } from '../../domain/childName.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { GuessExplanationButton } from './GuessExplanationButton.js';
import { ScoreBars } from './ScoreBars.js';

// Keeps "Discomfort" on one line beside the mascot.
const MAX_HEADLINE_SCALE = 1.3;

const PRESENT_VERBS = { is: 'is', feels: 'feels', wants: 'wants' };
const PAST_VERBS = { is: 'was', feels: 'felt', wants: 'wanted' };

const getHeadings = (childName, { is, feels, wants }) => ({
  hungry: { lead: `${childName} ${is} most likely`, headline: 'Hungry' },
  tired: { lead: `${childName} ${is} most likely`, headline: 'Tired' },
  discomfort: { lead: `${childName} most likely ${feels}`, headline: 'Discomfort' },
  comfort: { lead: `${childName} most likely ${wants}`, headline: 'Comfort' },
  unsure: { lead: `About ${childName}’s cry, Fen ${is}`, headline: 'Unsure' },
});

export function ResultCard({ child, read, isPast }) {
  const isShortScreen = useIsShortScreen();
  const headings = getHeadings(getShortName(child), isPast ? PAST_VERBS : PRESENT_VERBS);
  const { lead, headline } = headings[read.topLabel];
  useAnnouncement(`${lead} ${headline}`);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Mascot pose={read.topLabel} size={isShortScreen ? 64 : 92} />
        <View style={styles.texts}>
          <Text variant="caption" color="onSurfaceVariant" style={styles.lead}>
            {lead}
          </Text>
          <Text variant="headline" role="heading" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
            {headline}
          </Text>
        </View>
      </View>
      <Text>{read.reason}</Text>
      <ScoreBars scores={read.scores} />
      <GuessExplanationButton
        variant="text"
        accent="onSurfaceVariant"
        style={styles.explanationButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  lead: { marginRight: SPACING.xl },
  explanationButton: { position: 'absolute', top: 0, right: 0 },
});
