import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useChild } from '../../hooks/useChild.js';

/** Renders `children` only while the child exists. Another phone can delete it at any time. */
export function ChildGuard({ childId, children }) {
  if (useChild(childId)) return children;
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        pose="unsure"
        title="This child was removed"
        message="Someone in your family deleted this child on another phone."
      />
    </Screen>
  );
}
