import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from './colors';

type Props = { label: string; share: number; className?: string };

/** An amber bar, filled by a share from 0 to 1. */
export function Meter({ label, share, className }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className={className}
    >
      <Svg width="100%" height={8}>
        <Rect width="100%" height={8} rx={4} fill={colors.ink} />
        <Rect
          width={`${share * 100}%`}
          height={8}
          rx={4}
          fill={colors.earned}
        />
      </Svg>
    </View>
  );
}
