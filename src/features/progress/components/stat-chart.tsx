import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, colors, Text } from '@/components/ui';
import { type StatTotal } from '@/domain/rewards/totals';
import { formatNumber, STAT_LABELS } from '@/domain/words/labels';

const SHORTEST_SCALE = 100;
// Any larger, and a small phone has no room left for the bars.
const LARGEST_TEXT = 1.5;

type ColumnProps = { lines: string[]; isFigures?: boolean };

function Column({ lines, isFigures }: ColumnProps): ReactNode {
  return (
    <Text
      aria-hidden
      tone={isFigures ? 'muted' : 'cream'}
      maxFontSizeMultiplier={LARGEST_TEXT}
      className={`leading-[1.625rem] ${isFigures ? 'text-right' : ''}`}
    >
      {lines.join('\n')}
    </Text>
  );
}

export function StatChart({ totals }: { totals: StatTotal[] }): ReactNode {
  const scale = Math.max(SHORTEST_SCALE, ...totals.map(({ xp }) => xp));
  const spoken = totals.map(({ stat, xp }) => `${STAT_LABELS[stat]} ${xp}`);
  return (
    <Card
      accessible
      role="img"
      aria-label={`XP by stat: ${spoken.join(', ')}`}
      className="flex-row"
    >
      <Column lines={totals.map(({ stat }) => STAT_LABELS[stat])} />
      <View className="flex-1">
        {/* Raised by half a bar, so that each is centred on its row. */}
        <View className="absolute inset-x-3 -top-1 bottom-1">
          <Svg width="100%" height="100%">
            {totals.map(({ stat, xp }, row) => {
              const y = `${(100 * (row + 0.5)) / totals.length}%`;
              const bar = { y, height: 8, rx: 4 };
              return (
                <Fragment key={stat}>
                  <Rect {...bar} width="100%" fill={colors.ink} />
                  <Rect
                    {...bar}
                    width={`${(100 * xp) / scale}%`}
                    fill={colors.earned}
                  />
                </Fragment>
              );
            })}
          </Svg>
        </View>
      </View>
      <Column lines={totals.map(({ xp }) => formatNumber(xp))} isFigures />
    </Card>
  );
}
