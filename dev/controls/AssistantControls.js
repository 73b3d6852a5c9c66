import { useEffect, useState } from 'react';
import { FieldError } from '../../src/components/FieldError.js';
import { ControlGroup } from './ControlGroup.js';

const LABELS_BY_MODE = {
  normal: 'Answers',
  slow: 'Takes 8 s',
  timeout: 'Never answers',
  error: 'Fails',
  dose: 'States a dose',
};

export function AssistantControls({ services: { api } }) {
  const [result, setResult] = useState({});

  useEffect(() => {
    api.get('/dev/model-mode').then(setResult, (error) => setResult({ error }));
  }, [api]);

  const commands = Object.entries(LABELS_BY_MODE).map(([mode, label]) => ({
    label,
    isSelected: () => result.data?.mode === mode,
    run: () =>
      api.put('/dev/model-mode', { mode }).then(setResult, (error) => setResult({ error })),
  }));

  return (
    <ControlGroup title="Model server" commands={commands}>
      <FieldError message={result.error?.message} />
    </ControlGroup>
  );
}
