import { Ellipse, G, Path, Svg } from 'react-native-svg';
import { MASCOT_COLORS as COLORS } from '../../constants/colors.js';
import { Accessory } from './Accessory.js';
import { Face } from './Face.js';
import { POSES } from './poses.js';

const BODY = (
  <>
    <Ellipse cx={124} cy={229} rx={62} ry={6} fill={COLORS.ink} opacity={0.09} />
    <Path d="M146 224c34 6 62-14 58-54-24 2-34 20-58 28z" fill={COLORS.darkFur} />
    <Path
      d="M204 170c1 11 0 20-4 28-4-4-6-4-10-3 0-5-2-8-7-9 2-3 2-5 0-8 6-4 13-7 21-8z"
      fill={COLORS.lightFur}
    />
    <Path
      d="M96 164c-10 14-16 32-14 48 1 11 10 16 38 16s37-5 38-16c2-16-4-34-14-48z"
      fill={COLORS.fur}
    />
    <Ellipse cx={120} cy={198} rx={21} ry={26} fill={COLORS.lightFur} />
    <Ellipse cx={98} cy={223} rx={14} ry={7.5} fill={COLORS.darkFur} />
    <Ellipse cx={142} cy={223} rx={14} ry={7.5} fill={COLORS.darkFur} />
  </>
);

const EAR = (
  <>
    <Path d="M70 124C38 108 20 66 27 24c1-6 6-8 11-6 38 14 66 44 74 76z" fill={COLORS.fur} />
    <Path d="M73 111C51 97 38 68 40 36c28 13 49 36 57 61z" fill={COLORS.innerEar} />
    <Path
      d="M74 113c-7-7-11-15-12-23 5 3 8 5 11 8-1-7 0-12 2-17 3 5 6 9 8 13 1-4 3-7 6-9 3 4 6 9 8 14z"
      fill={COLORS.lightFur}
    />
  </>
);

/** Fen without animation. `earLiftAngle` raises both ears, in degrees. */
export function MascotDrawing({ pose, size, earLiftAngle = 0, isBlinking = false }) {
  const { headAngle, earAngles, eyes, brows, mouth } = POSES[pose];
  const [leftEarAngle, rightEarAngle] = earAngles.map((angle) => angle + earLiftAngle);

  return (
    <Svg width={size} height={size} viewBox="0 0 240 240">
      {BODY}
      <G transform={`rotate(${headAngle} 120 160)`}>
        <G transform={`rotate(${leftEarAngle} 92 104)`}>{EAR}</G>
        <G transform={`translate(240 0) scale(-1 1) rotate(${rightEarAngle} 92 104)`}>{EAR}</G>
        <Face eyes={eyes} brows={brows} mouth={mouth} isBlinking={isBlinking} />
      </G>
      <Accessory pose={pose} />
    </Svg>
  );
}
