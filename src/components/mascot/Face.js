import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { MASCOT_COLORS as COLORS } from '../../constants/colors.js';
import { Stroke } from './Stroke.js';

const EYE_CENTERS_X = [97, 143];
const SHUT_EYE_PATHS = {
  smiling: 'M89 137q8-10 16 0M135 137q8-10 16 0',
  closed: 'M89 134q8 8 16 0M135 134q8 8 16 0',
};
const BROW_PATHS = {
  worried: 'M88 120l15-5M152 120l-15-5',
  raised: 'M89 117q7-5 14-1M137 120h14',
};
const SHUT_MOUTH_PATHS = {
  smile: 'M111 156q4.5 5 9 0q4.5 5 9 0',
  wavy: 'M112 162q4-5 8-2t8-1',
  flat: 'M115 160h11',
};

function Eyes({ shape, isBlinking }) {
  const shutPath = SHUT_EYE_PATHS[shape] ?? (isBlinking && SHUT_EYE_PATHS.closed);
  if (shutPath) return <Stroke d={shutPath} color={COLORS.ink} width={3.4} />;

  const radius = shape === 'wide' ? 8.8 : 7.5;
  return EYE_CENTERS_X.map((centerX) => (
    <G key={centerX}>
      <Ellipse cx={centerX} cy={134} rx={radius} ry={radius + 1} fill={COLORS.ink} />
      <Circle cx={centerX + 2.6} cy={130.6} r={2.7} fill={COLORS.white} />
      <Circle cx={centerX - 2.4} cy={137.4} r={1.2} fill={COLORS.white} />
    </G>
  ));
}

function Mouth({ shape }) {
  if (shape === 'yawn') return <Ellipse cx={120} cy={161} rx={4.5} ry={5.5} fill={COLORS.mouth} />;
  if (shape !== 'open')
    return <Stroke d={SHUT_MOUTH_PATHS[shape]} color={COLORS.ink} width={2.4} />;
  return (
    <>
      <Path d="M112 156q8 3 16 0q-1 11-8 11t-8-11z" fill={COLORS.mouth} />
      <Path d="M115 164q5-4 10 0q-2 3-5 3t-5-3z" fill={COLORS.blush} />
    </>
  );
}

export function Face({ eyes, brows, mouth, isBlinking }) {
  return (
    <>
      <Path
        d="M120 86c28 0 48 15 54 40 2 7 6 13 13 17-3 3-6 4-10 5 1 2 2 4 4 6-14 15-35 23-61 23s-47-8-61-23c2-2 3-4 4-6-4-1-7-2-10-5 7-4 11-10 13-17 6-25 26-40 54-40z"
        fill={COLORS.fur}
      />
      <Path
        d="M120 146c5-14 13-24 25-23 15 1 22 16 32 25 1 2 2 4 4 6-14 15-35 23-61 23s-47-8-61-23c2-2 3-4 4-6 10-9 17-24 32-25 12-1 20 9 25 23z"
        fill={COLORS.lightFur}
      />
      <Ellipse cx={83} cy={150} rx={9} ry={5.5} fill={COLORS.blush} opacity={0.6} />
      <Ellipse cx={157} cy={150} rx={9} ry={5.5} fill={COLORS.blush} opacity={0.6} />
      <Eyes shape={eyes} isBlinking={isBlinking} />
      {brows && <Stroke d={BROW_PATHS[brows]} color={COLORS.brow} width={3} />}
      <Path d="M114 147q6-3 12 0q0 5-6 7.5q-6-2.5-6-7.5z" fill={COLORS.ink} />
      <Mouth shape={mouth} />
    </>
  );
}
