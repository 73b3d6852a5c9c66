import { useState, useSyncExternalStore } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useServices } from '../../hooks/useServices.js';

/** Reports stored values that were found corrupt since the launch. */
export function QuarantineDialog() {
  const { quarantine } = useServices().database;
  const newValueCount = useSyncExternalStore(quarantine.subscribe, quarantine.getNewValueCount);
  const [acknowledgedCount, setAcknowledgedCount] = useState(0);
  if (newValueCount === acknowledgedCount) return null;

  return (
    <ConfirmDialog
      title="Some saved data is damaged"
      message="Fennlet couldn’t read part of what is stored on this phone, so a month of entries or a setting may be missing. It kept a copy of the damaged part. Everything else works as usual."
      confirmLabel="OK"
      onConfirm={() => setAcknowledgedCount(newValueCount)}
    />
  );
}
