import { SettingsGroup } from '../../../components/SettingsGroup.js';
import { SettingsRow } from '../../../components/SettingsRow.js';
import { formatRelativeDate } from '../../../domain/format.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useServices } from '../../../hooks/useServices.js';
import { formatEntryCount } from '../formatEntryCount.js';
import { UndoImportButton } from './UndoImportButton.js';

function HistoryRow({ child, historyItem }) {
  const { clock } = useServices();
  const { importedAt, appNames, entryCount, isComplete } = historyItem;
  const title = isComplete ? formatEntryCount(entryCount) : 'Stopped partway';
  const subtitle = `${formatRelativeDate(new Date(importedAt), clock.now())}, from ${appNames.join(' and ')}`;

  return (
    <SettingsRow
      icon={isComplete ? 'check' : 'alert-outline'}
      accent={isComplete ? 'success' : 'warning'}
      title={title}
      subtitle={subtitle}
    >
      <UndoImportButton
        child={child}
        historyItem={historyItem}
        label="Undo"
        accessibilityLabel={`Undo import: ${title}, ${subtitle}`}
        variant="tonal"
        isCompact
      />
    </SettingsRow>
  );
}

export function ImportHistory({ child }) {
  const history = useAppStore('transferStore', (state) => state.importHistoryByChildId[child.id]);
  if (!history?.length) return null;

  return (
    <SettingsGroup title="Earlier imports">
      {history.map((historyItem) => (
        <HistoryRow key={historyItem.importedAt} child={child} historyItem={historyItem} />
      ))}
    </SettingsGroup>
  );
}
