import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from './colors';

// The scene stands on y = 0 and is cropped from the top and sides to fit its box.
const WIDTH = 390;
const LEAST_HEIGHT = 170;

const FAR_RIDGE = 'M0-60C40-74 88-72 134-60S214-52 262-62 344-78 390-66V-20H0Z';
const MIDDLE_RIDGE =
  'M0-40C44-50 96-48 150-39S246-33 296-43 362-52 390-48V-18H0Z';
const NEAR_RIDGE = 'M0-26C60-34 122-30 188-24S318-22 390-32V0H0Z';
const VILLAGE =
  'M46-28v-17l7-7 7 7v17ZM63-28v-24l8-9 8 9v24ZM82-28v-15l10-7 10 7v15ZM108-28v-5a7 9 0 1 1 2 0v5ZM122-27v-4a5 7 0 1 1 2 0v4Z';
const WINDOWS = 'M51-43h3.5v4.5h-3.5ZM69-50h4v5h-4ZM88-41h3.5v4h-3.5Z';
const STARS =
  'M176-120h.1M212-104h.1M238-146h.1M140-96h.1M286-96h.1M352-92h.1M204-158h.1M30-84h.1';

const SUNS = {
  low: { x: 228, y: -42 },
  up: { x: 228, y: -76 },
};

type Props = {
  height: number;
  /** Without a sun, the light falls on whatever the screen puts in the middle of the sky. */
  sun?: keyof typeof SUNS;
  className?: string;
};

/** Hills and a village at dusk. It fades into the screen's ground at its top and foot. */
export function Landscape({ height, sun, className }: Props): ReactNode {
  const id = useId();
  const top = Math.max(height, LEAST_HEIGHT);
  const light = sun ? SUNS[sun] : { x: WIDTH / 2, y: -top * 0.42 };
  const strength = sun === 'low' ? 0.55 : 1;
  const sky = { y: -top, width: WIDTH, height: top - 40 };
  return (
    <View
      aria-hidden
      className={className}
      style={{ height, pointerEvents: 'none' }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-top} ${WIDTH} ${top}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.2} stopColor={colors.twilight} stopOpacity={0} />
            <Stop
              offset={0.6}
              stopColor={colors.twilight}
              stopOpacity={0.8 * strength}
            />
            <Stop
              offset={0.95}
              stopColor={colors.action}
              stopOpacity={0.9 * strength}
            />
          </LinearGradient>
          <RadialGradient
            id={`${id}light`}
            gradientUnits="userSpaceOnUse"
            cx={light.x}
            cy={light.y}
            r={top * 0.88 + light.y}
          >
            <Stop
              offset={0.2}
              stopColor={colors.earned}
              stopOpacity={0.75 * strength}
            />
            <Stop
              offset={0.6}
              stopColor={colors.feared}
              stopOpacity={0.24 * strength}
            />
            <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}ground`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.45} stopColor={colors.dusk} />
            <Stop offset={1} stopColor={colors.dusk} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect {...sky} fill={`url(#${id}sky)`} />
        <Rect {...sky} fill={`url(#${id}light)`} />
        {sun === 'low' && (
          <Path
            d={STARS}
            stroke={colors.muted}
            strokeWidth={1.8}
            strokeLinecap="round"
            opacity={0.7}
          />
        )}
        {sun && <Circle cx={light.x} cy={light.y} r={24} fill={colors.sun} />}
        <Path d={FAR_RIDGE} fill={colors.haze} />
        <Path d={MIDDLE_RIDGE} fill={colors.hill} />
        <Path d={VILLAGE} fill={colors.dusk} />
        <Path d={WINDOWS} fill={colors.earned} />
        <Path d={NEAR_RIDGE} fill={`url(#${id}ground)`} />
      </Svg>
    </View>
  );
}
