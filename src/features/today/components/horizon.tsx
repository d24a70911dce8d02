import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { colors } from '@/components/ui';

const RIDGE = 'M0 112Q90 84 200 98T390 78';

/** First light behind a ridge. */
export function Horizon(): ReactNode {
  const id = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -inset-x-4 -top-2 h-40"
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 160"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={`${id}sky`}
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            r={1}
            gradientTransform="translate(280 112) scale(210 108)"
          >
            <Stop offset={0} stopColor={colors.action} stopOpacity={0.75} />
            <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}hill`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.hill} />
            <Stop offset={1} stopColor={colors.hill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${RIDGE}V0H0Z`} fill={`url(#${id}sky)`} />
        <Path d={`${RIDGE}V160H0Z`} fill={`url(#${id}hill)`} />
      </Svg>
    </View>
  );
}
