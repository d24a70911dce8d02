import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Caption, colors, Text, type Tone } from '@/components/ui';
import { fearGap, gapWord } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';

type Bar = { name: string; rating: number; tone: Tone };

const RAISED_BY_HALF_A_BAR = { position: 'absolute', top: -4 } as const;

/** The dotted outline is the part of the fear that never arrived. */
function Tracks({ bars, feared }: { bars: Bar[]; feared: number }): ReactNode {
  const yOf = (row: number): string => `${(100 * (row + 0.5)) / bars.length}%`;
  return (
    <View className="flex-1">
      <Svg width="100%" height="100%" style={RAISED_BY_HALF_A_BAR}>
        {bars.map(({ name, rating, tone }, row) => (
          <Fragment key={name}>
            {feared > rating && (
              <Rect
                y={yOf(row)}
                width={`${feared * 10 - 0.4}%`}
                height={8}
                rx={4}
                fill="none"
                stroke={colors.muted}
                strokeDasharray="2 3"
              />
            )}
            <Rect
              y={yOf(row)}
              width={rating > 0 ? `${rating * 10}%` : 3}
              height={8}
              rx={4}
              fill={colors[tone]}
              stroke={colors[tone]}
              strokeWidth={2}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

type Props = { attempt: Attempt; lookingBack?: number };

export function GapBars({ attempt, lookingBack }: Props): ReactNode {
  // Beside a later rating, "easier" would be read as a verdict on that too.
  const gap = lookingBack === undefined ? fearGap(attempt) : null;
  const bars = [
    { name: 'Feared', rating: attempt.fearLevel, tone: 'feared' },
    { name: 'Felt', rating: attempt.actualDiscomfort, tone: 'happened' },
    { name: 'Looking back', rating: lookingBack ?? null, tone: 'cream' },
  ].filter((bar): bar is Bar => bar.rating !== null);
  if (bars.length === 0) return null;
  const spoken = bars.map(({ name, rating }) => `${name} ${rating}`);
  if (gap) spoken.push(`${Math.abs(gap)} ${gapWord(gap)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(', ')}
      className="flex-row gap-2"
    >
      <View>
        {bars.map(({ name, rating, tone }) => (
          <View
            key={name}
            className="grow flex-row items-center justify-between gap-1.5"
          >
            <Caption tone={tone}>{name}</Caption>
            <Caption tone={tone} className="min-w-4 text-right">
              {rating}
            </Caption>
          </View>
        ))}
      </View>
      <Tracks bars={bars} feared={attempt.fearLevel ?? 0} />
      {gap !== null && (
        <View className="min-w-11 items-center justify-center">
          <Text variant="display" className="-mb-1">
            {gap === 0 ? '=' : Math.abs(gap)}
          </Text>
          <Caption>{gapWord(gap)}</Caption>
        </View>
      )}
    </View>
  );
}
