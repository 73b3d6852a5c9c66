import { useState } from 'react';
import { Text } from '../../src/components/Text.js';
import { ControlGroup } from './ControlGroup.js';

export function AccountControls({ services: { api } }) {
  const [resultText, setResultText] = useState('');

  const createCommand = (label, getResultText) => ({
    label,
    run: async () => setResultText(await getResultText().catch((error) => error.message)),
  });

  async function readLastCode() {
    const { data } = await api.get('/dev/sign-in-code');
    return data.code ? `${data.code} for ${data.email}` : 'No code has been sent.';
  }

  async function revokeSession() {
    await api.delete('/auth/session');
    return 'The next request gets a 401.';
  }

  return (
    <ControlGroup
      title="Account"
      commands={[
        createCommand('Show the last sign-in code', readLastCode),
        createCommand('Revoke the session', revokeSession),
      ]}
    >
      {Boolean(resultText) && <Text selectable>{resultText}</Text>}
    </ControlGroup>
  );
}
