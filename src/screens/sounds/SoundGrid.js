import { ScrollView, StyleSheet, View } from 'react-native';
import { SOUND_TRACKS } from '../../constants/soundCatalog.js';
import { SPACING } from '../../constants/theme.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { SoundTile } from './SoundTile.js';

const COLUMN_COUNT = 2;

function listRows(categoryId) {
  const tracks = SOUND_TRACKS.filter((track) => track.category === categoryId);
  const rows = [];
  for (let index = 0; index < tracks.length; index += COLUMN_COUNT) {
    rows.push(tracks.slice(index, index + COLUMN_COUNT));
  }
  return rows;
}

function getIconSize({ rowCount, isShortScreen }) {
  if (isShortScreen) return 32;
  return rowCount > 2 ? 38 : 64;
}

/** The rows grow to fill a tall screen, which brings the tiles closer to the thumb. */
export function SoundGrid({ categoryId }) {
  const isShortScreen = useIsShortScreen();
  const rows = listRows(categoryId);
  const iconSize = getIconSize({ rowCount: rows.length, isShortScreen });

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grid}>
      {rows.map((tracks) => (
        <View key={tracks[0].id} style={styles.row}>
          {tracks.map((track) => (
            <SoundTile
              key={track.id}
              track={track}
              iconSize={iconSize}
              hasDescription={!isShortScreen}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
});
