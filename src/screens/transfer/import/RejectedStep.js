import { EmptyState } from '../../../components/EmptyState.js';
import { ImportFrame } from './ImportFrame.js';
import { PickFilesButton } from './PickFilesButton.js';
import { RejectedFiles } from './RejectedFiles.js';

export const RejectedStep = ({ child, rejectedFiles }) => (
  <ImportFrame footer={<PickFilesButton childId={child.id} />}>
    <EmptyState
      pose="unsure"
      mascotSize={110}
      title="Let’s try another file"
      message="Nothing was added to the log."
    />
    <RejectedFiles rejectedFiles={rejectedFiles} />
  </ImportFrame>
);
