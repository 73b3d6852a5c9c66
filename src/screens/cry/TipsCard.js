import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { SPACING } from '../../constants/theme.js';
import { getTip } from '../../domain/cry/tips.js';
import { TipRow } from './TipRow.js';

function getTitle({ isPast, isChecklist }) {
  if (isPast) return 'Fen suggested';
  return isChecklist ? 'Try these in order' : 'Try next';
}

export function TipsCard({ read, isPast }) {
  const isChecklist = read.topLabel === 'unsure';
  const tips = read.tips.map(getTip).map((tip, index) => ({
    ...tip,
    title: isChecklist ? `${index + 1}. ${tip.title}` : tip.title,
    action: isPast ? undefined : tip.action,
  }));

  return (
    <Card title={getTitle({ isPast, isChecklist })} style={styles.card}>
      {tips.map((tip) => (
        <TipRow key={tip.title} childId={read.childId} tip={tip} />
      ))}
      <View>
        <Divider />
        <DoctorLink />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
