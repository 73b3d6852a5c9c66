import Svg, { Rect } from 'react-native-svg';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';

const BAR_WIDTH = 6;
const BAR_PITCH = 11;
const MIN_OPACITY = 0.3;

/** One bar for each recent input level, the newest at the right. */
export function LevelMeter({ height }) {
  const colors = useColors();
  const levels = useAppStore('listeningStore', (state) => state.levels);

  return (
    <Svg aria-hidden width={(levels.length - 1) * BAR_PITCH + BAR_WIDTH} height={height}>
      {levels.map((level, index) => {
        const barHeight = BAR_WIDTH + level * (height - BAR_WIDTH);
        return (
          <Rect
            key={index}
            x={index * BAR_PITCH}
            y={(height - barHeight) / 2}
            width={BAR_WIDTH}
            height={barHeight}
            rx={BAR_WIDTH / 2}
            fill={colors.primary}
            opacity={MIN_OPACITY + ((1 - MIN_OPACITY) * index) / levels.length}
          />
        );
      })}
    </Svg>
  );
}
