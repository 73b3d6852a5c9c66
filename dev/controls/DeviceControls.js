import { createSampleFamily } from '../sampleFamily.js';
import { seedDatabase } from '../seedDatabase.js';
import { ControlGroup } from './ControlGroup.js';

async function addSampleFamily(services) {
  const sampleFamily = createSampleFamily(services.clock.now(), {
    childIds: [services.createId(), services.createId()],
  });
  await seedDatabase(services, sampleFamily);
}

const createFieldCommand = (label, fake, field, value) => ({
  label,
  run: () => Object.assign(fake, { [field]: value }),
  isSelected: () => fake[field] === value,
});

export function SampleDataControls({ services }) {
  return (
    <ControlGroup
      title="Sample data"
      commands={[{ label: 'Add a sample family', run: () => addSampleFamily(services) }]}
    />
  );
}

/** Commands the fakes that only the browser preview has. */
export function PreviewControls({ services: { network, notifier, photos } }) {
  const createNetworkCommand = (label, isOnline) => ({
    label,
    run: () => network.setOnline(isOnline),
    isSelected: () => network.isOnline() === isOnline,
  });

  return (
    <>
      <ControlGroup
        title="Connection"
        commands={[createNetworkCommand('Online', true), createNetworkCommand('Offline', false)]}
      />
      <ControlGroup
        title={`Notifications (${notifier.scheduledNotifications.length} scheduled)`}
        commands={[
          createFieldCommand('Allow notifications', notifier, 'isPermitted', true),
          createFieldCommand('Deny notifications', notifier, 'isPermitted', false),
        ]}
      />
      <ControlGroup
        title="Photos"
        commands={[
          createFieldCommand('Pick a file', photos, 'outcome', 'picked'),
          createFieldCommand('Deny the camera', photos, 'outcome', 'denied'),
          createFieldCommand('Fail the copy', photos, 'outcome', 'failed'),
        ]}
      />
    </>
  );
}
