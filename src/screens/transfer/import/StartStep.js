import { Card } from '../../../components/Card.js';
import { FeatureRow } from '../../../components/FeatureRow.js';
import { Mascot } from '../../../components/mascot/Mascot.js';
import { ImportFrame } from './ImportFrame.js';
import { ImportHistory } from './ImportHistory.js';
import { PickFilesButton } from './PickFilesButton.js';

const INSTRUCTIONS = [
  {
    icon: 'numeric-1',
    title: 'Export from the other app',
    subtitle: 'Save its CSV files to your phone. If you get a zip, tap it in Files to unzip it.',
  },
  { icon: 'numeric-2', title: 'Choose the files', subtitle: 'You can select several at once.' },
  {
    icon: 'numeric-3',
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
      <Card>
        <FeatureRow
          leading={<Mascot pose="happy" size={88} />}
          title={`Bring ${child.name}’s history along`}
          subtitle="From Huckleberry, Nara, Baby Tracker, Glow or a Fennlet export."
        />
      </Card>
      <ImportHistory child={child} />
      <Card>
        {INSTRUCTIONS.map((instruction) => (
          <FeatureRow key={instruction.icon} {...instruction} />
        ))}
      </Card>
    </ImportFrame>
  );
}
