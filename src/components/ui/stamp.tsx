import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from './colors';
import { Text } from './text';

const SCALLOPS = 22;

function point(step: number, radius: number): string {
  const angle = (step / SCALLOPS) * 2 * Math.PI;
  return `${(50 + radius * Math.cos(angle)).toFixed(2)} ${(50 + radius * Math.sin(angle)).toFixed(2)}`;
}

const EDGE = `M${point(0, 45)}${Array.from(
  { length: SCALLOPS },
  (_, i) => `Q${point(i + 0.5, 53)} ${point(i + 1, 45)}`
).join('')}Z`;

type Props = {
  size: number;
  figure: number;
  caption?: string;
  /** An outline only, for a stamp still to come. */
  isBlank?: boolean;
};

/** An inked disc. It is a picture: whatever shows it also says what it means. */
export function Stamp({ size, figure, caption, isBlank }: Props): ReactNode {
  const fontSize = size * Math.min(0.38, 0.95 / String(figure).length);
  // No two neighbours land at quite the same angle.
  const tilt = [-9, 6, -5, 9, -7][figure % 5];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        transform: [{ rotate: `${tilt}deg` }],
      }}
    >
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={EDGE}
            fill={isBlank ? 'none' : colors.earned}
            stroke={colors.earned}
            strokeWidth={isBlank ? 2.5 : 1}
            strokeLinejoin="round"
          />
          {!isBlank && (
            <Circle
              cx={50}
              cy={50}
              r={37}
              fill="none"
              stroke={colors.ink}
              strokeOpacity={0.45}
              strokeWidth={1.5}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="display"
        tone={isBlank ? 'earned' : 'ink'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {figure}
      </Text>
      {caption !== undefined && (
        <Text
          variant="eyebrow"
          tone="ink"
          allowFontScaling={false}
          style={{ fontSize: size * 0.08, lineHeight: size * 0.1 }}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}
