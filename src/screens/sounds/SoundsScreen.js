import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { CategoryTabs } from './CategoryTabs.js';
import { NowPlayingCard } from './NowPlayingCard.js';
import { SoundGrid } from './SoundGrid.js';
import { useCurrentTrack } from './useCurrentTrack.js';

export function SoundsScreen() {
  const currentTrack = useCurrentTrack();
  const [categoryId, setCategoryId] = useState(currentTrack.category);

  useFocusEffect(useCallback(() => setCategoryId(currentTrack.category), [currentTrack]));

  const header = (
    <>
      <TabHeader title="Sounds" />
      <CategoryTabs selectedId={categoryId} onSelect={setCategoryId} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={<NowPlayingCard />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      {/* The key resets the scroll position when the category changes. */}
      <SoundGrid key={categoryId} categoryId={categoryId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
});
