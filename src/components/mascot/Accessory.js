import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { MASCOT_COLORS as COLORS } from '../../constants/colors.js';
import { Stroke } from './Stroke.js';

const Paw = ({ x, y }) => <Ellipse cx={x} cy={y} rx={9} ry={8} fill={COLORS.darkFur} />;

const ACCESSORIES = {
  listening: (
    <Stroke
      d="M213 104q8 12 0 24M223 96q14 20 0 40M27 112q-8 12 0 24M17 104q-14 20 0 40"
      color={COLORS.blue}
      width={4}
    />
  ),
  hungry: (
    <>
      <G transform="rotate(14 120 200)">
        <Path d="M114 178q1-11 6-11t6 11z" fill={COLORS.teat} />
        <Rect
          x={106}
          y={183}
          width={28}
          height={40}
          rx={9}
          fill={COLORS.white}
          stroke={COLORS.paleBlue}
          strokeWidth={2.5}
        />
        <Rect x={107} y={177} width={26} height={9} rx={4} fill={COLORS.blue} />
        <Stroke d="M112 197h7M112 205h7M112 213h7" color={COLORS.paleBlue} width={2} />
      </G>
      <Paw x={103} y={201} />
      <Paw x={136} y={206} />
    </>
  ),
  tired: <Stroke d="M108 52h13l-13 15h13M130 24h17l-17 19h17" color={COLORS.purple} width={4} />,
  discomfort: <Path d="M166 104q9 12 9 17a9 9 0 0 1-18 0q0-5 9-17z" fill={COLORS.lightBlue} />,
  comfort: (
    <>
      <Path
        d="M120 222c-20-13-27-22-27-31 0-14 19-18 27-5 8-13 27-9 27 5 0 9-7 18-27 31z"
        fill={COLORS.heart}
      />
      <Paw x={95} y={202} />
      <Paw x={145} y={202} />
    </>
  ),
  unsure: (
    <>
      <Stroke d="M121 34q2-12 14-11t10 13q-2 6-9 9t-6 10" color={COLORS.blue} width={5.5} />
      <Circle cx={129} cy={67} r={3.6} fill={COLORS.blue} />
    </>
  ),
};

export const Accessory = ({ pose }) => ACCESSORIES[pose] ?? null;
