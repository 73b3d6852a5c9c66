import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { SOUND_TRACKS } from '../../constants/soundCatalog.js';
import { SPACING } from '../../constants/theme.js';
import { CategoryTabs } from './CategoryTabs.js';
import { NowPlayingCard } from './NowPlayingCard.js';
import { SoundTile } from './SoundTile.js';
import { useCurrentTrack } from './useCurrentTrack.js';

const CELL_PADDING = SPACING.md / 2;

export function SoundsScreen() {
  const currentTrack = useCurrentTrack();
  const [categoryId, setCategoryId] = useState(currentTrack.category);
  const tracks = SOUND_TRACKS.filter((track) => track.category === categoryId);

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
      <ScrollView key={categoryId} alwaysBounceVertical={false} contentContainerStyle={styles.grid}>
        {tracks.map((track) => (
          <View key={track.id} style={styles.cell}>
            <SoundTile track={track} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.lg - CELL_PADDING,
  },
  cell: { width: '50%', paddingHorizontal: CELL_PADDING },
});
