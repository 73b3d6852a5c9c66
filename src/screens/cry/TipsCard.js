import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { SPACING } from '../../constants/theme.js';
import { getTip } from '../../domain/cry/tips.js';
import { TipRow } from './TipRow.js';

export function TipsCard({ read, hasActions }) {
  const isChecklist = read.topLabel === 'unsure';
  const tips = read.tips.map(getTip).map((tip, index) => ({
    ...tip,
    title: isChecklist ? `${index + 1}. ${tip.title}` : tip.title,
    action: hasActions ? tip.action : undefined,
  }));

  return (
    <Card title={isChecklist ? 'Try these in order' : 'Try next'} style={styles.card}>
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
