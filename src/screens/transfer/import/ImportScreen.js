import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useChild } from '../../../hooks/useChild.js';
import { useChildChoice } from '../useChildChoice.js';
import { DoneStep } from './DoneStep.js';
import { FailedStep } from './FailedStep.js';
import { PreviewStep } from './PreviewStep.js';
import { ProgressStep } from './ProgressStep.js';
import { QuestionStep } from './QuestionStep.js';
import { RejectedStep } from './RejectedStep.js';
import { StartStep } from './StartStep.js';

const STEP_COMPONENTS = {
  reading: ProgressStep,
  rejected: RejectedStep,
  question: QuestionStep,
  checking: ProgressStep,
  preview: PreviewStep,
  writing: ProgressStep,
  failed: FailedStep,
  done: DoneStep,
};

const CONFIRMED_STEPS = ['writing', 'done'];

export function ImportScreen() {
  const importState = useAppStore('transferStore', (state) => state.importState);
  const closeImport = useAppStore('transferStore', (state) => state.closeImport);
  const childChoice = useChildChoice();
  const importChild = useChild(importState?.childId);

  // Until an import is confirmed, Back returns to its first step.
  usePreventRemove(
    Boolean(importChild) && !CONFIRMED_STEPS.includes(importState.step),
    closeImport,
  );
  useEffect(() => closeImport, [closeImport]);

  if (!importChild) return <StartStep {...childChoice} />;
  const Step = STEP_COMPONENTS[importState.step];
  return <Step child={importChild} {...importState} />;
}
