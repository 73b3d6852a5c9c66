import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { SummarySheet } from './SummarySheet.js';

export function ChatHeader({ child }) {
  const buildSummary = useAppStore('chatStore', (state) => state.buildSummary);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [summary, setSummary] = useState(null);

  const openSummary = () =>
    buildSummary(child.id).then(setSummary, () =>
      showNotice({ text: 'Couldn’t read the log. Please try again.' }),
    );

  return (
    <View>
      <TabHeader title="Ask Fen" />
      <Touchable
        label={`Uses ${child.name}’s last 48 hours. See what is sent`}
        pressedScale={0.98}
        onPress={openSummary}
        style={styles.summaryLink}
      >
        <Icon
          name="text-box-check-outline"
          size={18}
          color="onSurfaceVariant"
          style={styles.icon}
        />
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
          Uses {child.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" style={styles.period}>
          ’s last 48 hours
        </Text>
        <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
      </Touchable>
      {summary && <SummarySheet summary={summary} onClose={() => setSummary(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the 44-point target the height of one line in the layout.
  summaryLink: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -10,
  },
  icon: { marginRight: SPACING.sm },
  name: { flexShrink: 1 },
  period: { flexShrink: 0 },
});
