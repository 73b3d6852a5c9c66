import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { IconButton } from '../../src/components/IconButton.js';
import { Text } from '../../src/components/Text.js';
import { NIGHT_THEME, SPACING } from '../../src/constants/theme.js';
import { AccountControls } from './AccountControls.js';
import { AssistantControls } from './AssistantControls.js';
import { BillingControls } from './BillingControls.js';
import { PreviewControls, SampleDataControls } from './DeviceControls.js';
import { MicrophoneControls } from './MicrophoneControls.js';

/** The development controls, behind a button at the right edge. They render outside the app. */
export function DevelopmentPanel({ services }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasFakeDevice = 'setOnline' in services.network;

  return (
    <ThemeProvider theme={NIGHT_THEME}>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text variant="title">Development controls</Text>
          <SampleDataControls services={services} />
          <MicrophoneControls services={services} />
          <AccountControls services={services} />
          <BillingControls services={services} />
          <AssistantControls services={services} />
          {hasFakeDevice && <PreviewControls services={services} />}
        </ScrollView>
      )}
      <IconButton
        icon={isOpen ? 'close' : 'wrench'}
        label="Development controls"
        variant="tonal"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 340,
    maxWidth: '100%',
    backgroundColor: NIGHT_THEME.colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingRight: SPACING.xxl, paddingVertical: 56 },
  toggle: { position: 'absolute', top: '52%', right: 0, opacity: 0.85 },
});
