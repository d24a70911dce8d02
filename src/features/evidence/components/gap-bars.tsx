import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Caption, colors, Text, type Tone } from '@/components/ui';
import { fearGap, gapWord } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';

type Bar = { name: string; rating: number; tone: Tone };

/** The dotted outline is the part of the fear that never arrived. */
function Track({
  bar,
  feared,
}: {
  bar: Bar;
  feared: number | null;
}): ReactNode {
  const { rating, tone } = bar;
  return (
    <View className="flex-1 justify-center">
      <Svg width="100%" height={8}>
        {feared !== null && feared > rating && (
          <Rect
            y={0.5}
            width={`${feared * 10 - 0.4}%`}
            height={7}
            rx={3.5}
            fill="none"
            stroke={colors.muted}
            strokeDasharray="2 3"
          />
        )}
        <Rect
          width={rating > 0 ? `${rating * 10}%` : 3}
          height={8}
          rx={4}
          fill={colors[tone]}
        />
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
      <View className="flex-1">
        {bars.map((bar) => (
          <Track key={bar.name} bar={bar} feared={attempt.fearLevel} />
        ))}
      </View>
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
