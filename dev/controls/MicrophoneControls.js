import { Platform } from 'react-native';
import { Banner } from '../../src/components/Banner.js';
import { useAsyncAction } from '../../src/hooks/useAsyncAction.js';
import { pickBrowserAudio } from '../browserAudioFile.js';
import { synthesizeCry } from '../syntheticCry.js';
import { ControlGroup } from './ControlGroup.js';

const HAS_WEB_AUDIO = Platform.OS === 'web';
const SYNTHETIC_CRY = { durationSec: 10, sampleRateHz: 16000 };

export function MicrophoneControls({ services: { microphone } }) {
  function selectSyntheticCry() {
    const samples = synthesizeCry(SYNTHETIC_CRY);
    microphone.setInput({ source: 'synthetic', samples, sampleRateHz: SYNTHETIC_CRY.sampleRateHz });
  }

  const fileSelection = useAsyncAction(async () => {
    const audio = await pickBrowserAudio();
    if (audio) microphone.setInput({ source: 'file', ...audio });
  });

  const createInputCommand = (label, source, run) => ({
    label,
    run,
    isSelected: () => microphone.state.input?.source === source,
  });
  const createPermissionCommand = (label, permission) => ({
    label,
    run: () => microphone.setPermission(permission),
    isSelected: () => microphone.state.permission === permission,
  });

  return (
    <>
      <ControlGroup
        title="Microphone input"
        commands={[
          createInputCommand('Real microphone', undefined, () => microphone.setInput(null)),
          createInputCommand('Synthetic cry', 'synthetic', selectSyntheticCry),
          ...(HAS_WEB_AUDIO ? [createInputCommand('WAV file', 'file', fileSelection.run)] : []),
        ]}
      >
        {fileSelection.error && (
          <Banner
            tone="error"
            title="Couldn’t read that WAV file"
            message={fileSelection.error.message}
          />
        )}
      </ControlGroup>
      <ControlGroup
        title="Microphone permission"
        commands={[
          createPermissionCommand('Real permission', null),
          createPermissionCommand('Not asked yet', 'undetermined'),
          createPermissionCommand('Deny the microphone', 'denied'),
        ]}
      />
    </>
  );
}
