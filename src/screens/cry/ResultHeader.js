import { useNavigation } from '@react-navigation/native';
import { HeaderTitles } from '../../components/HeaderTitles.js';
import { IconButton } from '../../components/IconButton.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { describeReadAllowance } from '../../domain/cry/readAllowance.js';
import { formatRelativeDate, formatTime } from '../../domain/format.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useServices } from '../../hooks/useServices.js';

// The link below the tips is out of view on a first read and on a short screen.
function DoctorButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="stethoscope"
      label="When to call a doctor"
      onPress={() => navigation.navigate('Doctor')}
    />
  );
}

export function NewReadHeader({ read }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const settings = useAppStore('settingsStore', (state) => state.settings);
  const subtitle = describeReadAllowance(settings, clock.now());

  return (
    <ScreenHeader isModal center={<HeaderTitles title="Best guess" subtitle={subtitle} />}>
      <DoctorButton />
      <IconButton
        icon="history"
        label="Cry history"
        onPress={() => navigation.navigate('CryHistory', { childId: read.childId })}
      />
    </ScreenHeader>
  );
}

export function EarlierReadHeader({ read }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const preferences = usePreferences();
  const deleteRead = useAppStore('cryStore', (state) => state.deleteRead);
  const showFailure = useFailureNotice();
  const subtitle = `${formatRelativeDate(new Date(read.at), clock.now())}, ${formatTime(read.at, preferences)}`;

  return (
    <ScreenHeader center={<HeaderTitles title="Best guess" subtitle={subtitle} />}>
      <DoctorButton />
      <IconButton
        icon="trash-can-outline"
        label="Delete read"
        accent="error"
        onPress={() =>
          deleteRead(read).then(
            () => navigation.popTo('CryHistory', { childId: read.childId }),
            showFailure,
          )
        }
      />
    </ScreenHeader>
  );
}
