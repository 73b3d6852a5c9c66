import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { formatFullDate } from '../../../domain/format.js';
import { parseCalendarDate } from '../../../domain/time.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { ImportFrame } from './ImportFrame.js';

const describeChildQuestion = ({ childNames }, child) => ({
  title: `Which one is ${child.name}?`,
  message: 'This export has more than one child. You can import the others afterwards.',
  choices: childNames.map((name) => ({ answer: name, label: name })),
});

const describeDateQuestion = ({ fileName, dateText, interpretations }) => ({
  title: `Which day is “${dateText}”?`,
  message: `The dates in ${fileName} can be read two ways.`,
  choices: interpretations.map(({ dateOrder, date }) => ({
    answer: dateOrder,
    label: formatFullDate(parseCalendarDate(date)),
  })),
});

export function QuestionStep({ child, question }) {
  const answerImportQuestion = useAppStore('transferStore', (state) => state.answerImportQuestion);
  const describeQuestion =
    question.option === 'dateOrder' ? describeDateQuestion : describeChildQuestion;
  const { title, message, choices } = describeQuestion(question, child);
  useAnnouncement(title);

  return (
    <ImportFrame>
      <EmptyState pose="unsure" title={title} message={message} />
      {choices.map(({ answer, label }) => (
        <Button
          key={answer}
          label={label}
          variant="surface"
          accent="primary"
          onPress={() => answerImportQuestion(question, answer)}
        />
      ))}
    </ImportFrame>
  );
}
