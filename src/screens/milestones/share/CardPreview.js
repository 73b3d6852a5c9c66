import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { CARD_SIZE, toPoints } from './cardSize.js';

const CARD_WIDTH = toPoints(CARD_SIZE.widthPx);
const CARD_HEIGHT = toPoints(CARD_SIZE.heightPx);
const FRAME_WIDTH = SPACING.sm;

const getScale = ({ width, height }) =>
  Math.min((width - 2 * FRAME_WIDTH) / CARD_WIDTH, (height - 2 * FRAME_WIDTH) / CARD_HEIGHT);

/** Scales a ShareCard to the available area. A capture of the card ignores this transform. */
export function CardPreview({ label, children }) {
  const [area, setArea] = useState(null);
  const scale = area && getScale(area);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {area && (
        <Card style={styles.frame}>
          <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.preview, { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale }]}
          >
            <View style={[styles.card, { transform: [{ scale }] }]}>{children}</View>
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { padding: FRAME_WIDTH },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
  },
  card: { width: CARD_WIDTH, height: CARD_HEIGHT },
});
