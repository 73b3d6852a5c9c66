import { useNavigation } from '@react-navigation/native';
import { useChild } from '../hooks/useChild.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

/** Renders `children` only while the child exists. Another phone can delete it at any time. */
function ChildGuard({ childId, children }) {
  const navigation = useNavigation();
  const child = useChild(childId);
  if (child) return children;

  const closeFlow = () => navigation.popTo('Main');
  return (
    <Screen
      header={<ScreenHeader isModal onBack={closeFlow} />}
      footer={<Button label="Done" onPress={closeFlow} />}
    >
      <EmptyState
        pose="unsure"
        title="This child was removed"
        message="Someone in your family deleted this child on another phone."
      />
    </Screen>
  );
}

/** The `screenLayout` of a navigator whose routes all take a `childId` parameter. */
export const renderWithChildGuard = ({ route, children }) => (
  <ChildGuard childId={route.params.childId}>{children}</ChildGuard>
);
