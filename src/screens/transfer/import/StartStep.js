import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { FeatureRow } from '../../../components/FeatureRow.js';
import { ImportFrame } from './ImportFrame.js';
import { ImportHistory } from './ImportHistory.js';
import { PickFilesButton } from './PickFilesButton.js';

const INSTRUCTIONS = [
  {
    icon: 'export-variant',
    title: 'Export from the other app',
    subtitle: 'Save its CSV files to your phone. If you get a zip, tap it in Files to unzip it.',
  },
  {
    icon: 'file-multiple-outline',
    title: 'Choose the files',
    subtitle: 'You can select several at once.',
  },
  {
    icon: 'eye-check-outline',
    title: 'Check the preview',
    subtitle: 'Nothing is added until you say so, and you can undo it afterwards.',
  },
];

export function StartStep({ child, childChips }) {
  return (
    <ImportFrame
      footer={
        <PickFilesButton childId={child.id} label="Choose files" icon="folder-open-outline" />
      }
    >
      {childChips}
      <EmptyState
        mascotSize={110}
        title={`Bring ${child.name}’s history along`}
        message="From Huckleberry, Nara, Baby Tracker, Glow or a Fennlet export."
      />
      <ImportHistory child={child} />
      <Card>
        {INSTRUCTIONS.map((instruction) => (
          <FeatureRow key={instruction.icon} {...instruction} />
        ))}
      </Card>
    </ImportFrame>
  );
}
