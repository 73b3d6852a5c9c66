import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PhotoField } from '../../components/PhotoField.js';
import { SaveErrorBanner } from '../../components/SaveErrorBanner.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActiveChild, useChild } from '../../hooks/useChild.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { BirthDateField, NameField, SexField, TwinButton } from './ChildFields.js';
import { ChildRemovalSection } from './ChildRemovalSection.js';
import { useChildForm } from './useChildForm.js';

/** Adds a child, or edits the one in `route.params.childId`. */
export function ChildFormScreen({ route }) {
  const childId = route.params?.childId;
  const child = useChild(childId);
  const activeChild = useActiveChild();
  const form = useChildForm(child);
  const { discardDialog, closeScreen } = useDiscardGuard(form.hasChanges);
  const saving = useAsyncAction(async () => {
    if (!form.validateFields(['name', 'birthDate'])) return;
    await form.saveChild();
    closeScreen();
  });

  const header = <ScreenHeader title={childId ? 'Edit child' : 'Add a child'} isModal={!childId} />;
  if (childId && !child) {
    return (
      <Screen header={header}>
        <EmptyState pose="unsure" title="This profile was deleted" />
      </Screen>
    );
  }

  const footer = (
    <>
      <SaveErrorBanner error={saving.error} />
      <Button
        label={child ? 'Save changes' : 'Save child'}
        isLoading={saving.isRunning}
        onPress={saving.run}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card style={styles.card}>
        <NameField form={form} />
        <BirthDateField form={form} />
        <TwinButton form={form} sibling={activeChild} />
        <SexField form={form} />
        <PhotoField
          shape="circle"
          localPhotoPath={form.values.localPhotoPath}
          onChange={form.changeValues}
        />
      </Card>
      {child && <ChildRemovalSection child={child} onDeleted={closeScreen} />}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
