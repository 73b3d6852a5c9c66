import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { DAY_COLORS } from '../../../constants/colors.js';
import { CARD_SIZE, toPoints } from './cardSize.js';

const { widthPx, heightPx } = CARD_SIZE;
const STAR_PATH = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10z';

// Positions are in image pixels, inside the margins that no text reaches.
const STARS = [
  { x: 42, y: 150, scale: 3 },
  { x: 104, y: 44, scale: 1.8 },
  { x: 1016, y: 76, scale: 2.6 },
  { x: 1036, y: 480, scale: 1.8 },
  { x: 42, y: 720, scale: 2 },
  { x: 1034, y: 930, scale: 2.8 },
  { x: 110, y: 1256, scale: 3 },
  { x: 190, y: 1300, scale: 1.5 },
  { x: 950, y: 1276, scale: 2.2 },
];

export function CardBackground() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={toPoints(widthPx)}
        height={toPoints(heightPx)}
        viewBox={`0 0 ${widthPx} ${heightPx}`}
      >
        <Defs>
          <LinearGradient id="cardGradient" x1={0.1} y1={0} x2={0.9} y2={1}>
            {DAY_COLORS.gradient.map((color, index) => (
              <Stop
                key={color}
                offset={index / (DAY_COLORS.gradient.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={widthPx} height={heightPx} fill="url(#cardGradient)" />
        <Circle cx={1000} cy={170} r={330} fill={DAY_COLORS.surface} opacity={0.22} />
        <Circle cx={40} cy={1230} r={380} fill={DAY_COLORS.surface} opacity={0.22} />
        {STARS.map(({ x, y, scale }) => (
          <Path
            key={`${x} ${y}`}
            d={STAR_PATH}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={DAY_COLORS.surface}
          />
        ))}
      </Svg>
    </View>
  );
}
