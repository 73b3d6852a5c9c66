import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';

export function ProBenefits() {
  return (
    <Card>
      <FeatureRow
        icon="microphone"
        title="Unlimited cry reads"
        subtitle="More personal as you answer"
      />
      <FeatureRow
        icon="chat-outline"
        accent="sleep"
        title="Unlimited questions"
        subtitle="Answered with your log in mind"
      />
    </Card>
  );
}
