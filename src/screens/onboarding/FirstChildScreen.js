import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SaveErrorBanner } from '../../components/SaveErrorBanner.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useChildForm } from '../children/useChildForm.js';
import { STEPS } from './steps.js';

/** Collects the first child, one topic a step. Saving it makes RootNavigator open Home. */
export function FirstChildScreen() {
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const form = useChildForm();
  const [stepIndex, setStepIndex] = useState(0);
  const { pose, getTitle, message, fields, Content } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const progressLabel = `${stepIndex + 1} of ${STEPS.length}`;

  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  const submission = useAsyncAction(async () => {
    if (!form.validateFields(fields)) return;
    if (isLastStep) await form.saveChild();
    else setStepIndex(stepIndex + 1);
  });

  const header = (
    <ScreenHeader
      center={
        <ProgressBar
          label={`Step ${progressLabel}`}
          progress={(stepIndex + 1) / STEPS.length}
          trackColor="surface"
        />
      }
    >
      <Text variant="label" color="onSurfaceVariant">
        {progressLabel}
      </Text>
    </ScreenHeader>
  );
  const footer = (
    <>
      <SaveErrorBanner error={submission.error} />
      <Button
        label={isLastStep ? 'Start using Fennlet' : 'Continue'}
        isLoading={isLastStep && submission.isRunning}
        onPress={submission.run}
      />
    </>
  );

  return (
    <Screen key={stepIndex} header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.introduction}>
        {!(isShortScreen && isKeyboardVisible) && (
          <Mascot pose={pose} size={isShortScreen || isKeyboardVisible ? 96 : 190} />
        )}
        <Text variant="headline" role="heading" align="center">
          {getTitle(form.values.name.trim())}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      <Card>
        <Content form={form} onSubmit={() => submission.run()} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.lg },
  introduction: { alignItems: 'center', gap: SPACING.xs },
});
