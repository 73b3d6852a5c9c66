import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { countMatches } from '../../domain/cry/feedback.js';
import { formatCount } from '../../domain/format.js';

export function MatchSummaryCard({ reads }) {
  const { answeredCount, matchedCount } = countMatches(reads);
  const hasUnansweredRead = answeredCount < reads.length;

  return (
    <Card>
      <FeatureRow
        leading={<Mascot size={56} />}
        title={
          answeredCount === 0
            ? 'No answers yet'
            : `${matchedCount} of ${formatCount(answeredCount, 'answered read')} matched`
        }
        subtitle={
          hasUnansweredRead
            ? 'Tap a read to tell Fen what it was.'
            : 'Every answer helps Fen learn.'
        }
      />
    </Card>
  );
}
