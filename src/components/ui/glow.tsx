import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type Color, colors } from './colors';

type Props = { color: Color; strength: number; className: string };

/** Soft light that fills the box its `className` gives it. */
export function Glow({ color, strength, className }: Props): ReactNode {
  const id = useId();
  return (
    <View aria-hidden className={className}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={strength} />
            <Stop
              offset={0.7}
              stopColor={colors[color]}
              stopOpacity={strength / 6}
            />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
