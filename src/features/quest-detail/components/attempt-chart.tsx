import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { Caption, Card, colors, Eyebrow, Spread } from '@/components/ui';
import { isRated } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';
import { plural } from '@/domain/words/labels';

const MOST_POINTS = 12;
const WIDTH = 320;
const HEIGHT = 136;

const y = (rating: number): number => 8 + (10 - rating) * 12;

type SeriesProps = { ratings: number[]; color: string; isHollow?: boolean };

function Series({ ratings, color, isHollow }: SeriesProps): ReactNode {
  const last = ratings.length - 1;
  const x = (i: number): number =>
    WIDTH * (last === 0 ? 0.5 : 0.09 + (0.82 * i) / last);
  const points = ratings.map((rating, i) => `${x(i)} ${y(rating)}`);
  const r = isHollow ? 5.5 : 3.5;
  const dot = `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
  return (
    <G>
      <Path
        d={`M${points.join('L')}`}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      <Path
        d={points.map((point) => `M${point}${dot}`).join('')}
        fill={isHollow ? colors.quiet : color}
        stroke={color}
        strokeWidth={2}
      />
      {[...new Set([0, last])].map((i) => (
        <SvgText
          key={i}
          x={x(i) + (i === last ? 19 : -19)}
          y={y(ratings[i]!) + 4.5}
          fill={color}
          fontFamily="SourceSans3_400Regular"
          fontSize={14}
          textAnchor="middle"
        >
          {ratings[i]}
        </SvgText>
      ))}
    </G>
  );
}

/** Fear against discomfort over a quest's attempts, oldest first. */
export function AttemptChart({ attempts }: { attempts: Attempt[] }): ReactNode {
  const rated = attempts.filter(isRated);
  const shown = rated.slice(-MOST_POINTS);
  if (shown.length === 0) return null;

  const feared = shown.map((attempt) => attempt.fearLevel);
  const felt = shown.map((attempt) => attempt.actualDiscomfort);
  const title = `Your ${rated.length > shown.length ? 'last ' : ''}${plural(shown.length, 'attempt')}`;
  return (
    <Card
      accessible
      role="img"
      aria-label={`${title}, oldest first. You feared ${feared.join(', ')}. You felt ${felt.join(', ')}.`}
    >
      <Spread>
        <Eyebrow>{title}</Eyebrow>
        <View className="flex-row items-center gap-1">
          <View className="size-2.5 rounded-full border-2 border-feared" />
          <Caption tone="feared">feared</Caption>
          <View className="ml-2 size-2 rounded-full bg-happened" />
          <Caption tone="happened">felt</Caption>
        </View>
      </Spread>
      <View style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Series ratings={feared} color={colors.feared} isHollow />
          <Series ratings={felt} color={colors.happened} />
        </Svg>
      </View>
      {shown.length === 1 && (
        <Caption>Repeat it some time, and see which way the line goes.</Caption>
      )}
    </Card>
  );
}
