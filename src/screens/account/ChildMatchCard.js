import { Card } from '../../components/Card.js';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { Text } from '../../components/Text.js';
import { formatFullDate } from '../../domain/format.js';
import { parseCalendarDate } from '../../domain/time.js';

export const DIFFERENT_CHILD = 'differentChild';

/** `answer` is the id of one of `familyChildren`, DIFFERENT_CHILD, or undefined. */
export function ChildMatchCard({ ownChild, familyChildren, answer, onAnswer }) {
  const question = `Is ${ownChild.name} already in this family?`;
  const birthDate = formatFullDate(parseCalendarDate(ownChild.birthDate));
  const options = [
    ...familyChildren.map((child) => ({ value: child.id, label: `Yes, as ${child.name}` })),
    { value: DIFFERENT_CHILD, label: 'No, another child' },
  ];

  return (
    <Card title={question}>
      <Text variant="caption" color="onSurfaceVariant">
        They also have a child born on {birthDate}. If it’s the same child, the two logs become one.
        This can’t be undone.
      </Text>
      <ChoiceButtons label={question} options={options} value={answer} onChange={onAnswer} />
    </Card>
  );
}
