import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildSwitchButton } from '../../components/ChildSwitchButton.js';
import { Icon } from '../../components/Icon.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { getShortName } from '../../domain/childName.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { SummarySheet } from './SummarySheet.js';

export function ChatHeader({ child }) {
  const buildSummary = useAppStore('chatStore', (state) => state.buildSummary);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [summary, setSummary] = useState(null);
  const linkText = `Uses ${getShortName(child)}’s last 48 hours`;

  const openSummary = () =>
    buildSummary(child.id).then(setSummary, () =>
      showNotice({ text: 'Couldn’t read the log. Please try again.' }),
    );

  return (
    <View>
      <TabHeader title="Ask Fen">
        <ChildSwitchButton />
      </TabHeader>
      <Touchable
        label={`${linkText}. See what is sent`}
        pressedScale={0.98}
        onPress={openSummary}
        style={styles.summaryLink}
      >
        <Icon name="text-box-check-outline" size={18} color="onSurfaceVariant" />
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.linkText}
        >
          {linkText}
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
  linkText: { flexShrink: 1, marginLeft: SPACING.sm },
});
