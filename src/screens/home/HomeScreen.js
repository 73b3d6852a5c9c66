import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { ListenCard } from '../cry/ListenCard.js';
import { EntryTypeTiles } from '../log/EntryTypeTiles.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';
import { HomeHeader } from './HomeHeader.js';
import { StatusCards } from './StatusCards.js';

export function HomeScreen() {
  const child = useActiveChild();
  const { openNewEntry } = useOpenEntrySheet();
  const isCompact = useIsShortScreen();
  if (!child) return null;

  const footer = (
    <>
      <ListenCard child={child} isCompact={isCompact} />
      <Card style={styles.quickLog}>
        {!isCompact && (
          <Text variant="subtitle" role="heading" style={styles.quickLogTitle}>
            Quick log
          </Text>
        )}
        <EntryTypeTiles onSelectType={(type) => openNewEntry({ childId: child.id, type })} />
      </Card>
    </>
  );

  return (
    <Screen
      header={<HomeHeader activeChild={child} />}
      footer={footer}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <StatusCards child={child} isCompact={isCompact} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  quickLog: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  quickLogTitle: { marginHorizontal: SPACING.sm },
});
