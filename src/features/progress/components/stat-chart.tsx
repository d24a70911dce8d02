import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Meter, Text } from '@/components/ui';
import { type StatTotal } from '@/domain/rewards/totals';
import { formatNumber, STAT_LABELS } from '@/domain/words/labels';

const SHORTEST_SCALE = 100;

export function StatChart({ totals }: { totals: StatTotal[] }): ReactNode {
  const scale = Math.max(SHORTEST_SCALE, ...totals.map(({ xp }) => xp));
  const spoken = totals.map(({ stat, xp }) => `${STAT_LABELS[stat]} ${xp}`);
  return (
    <Card accessible role="img" aria-label={`XP by stat: ${spoken.join(', ')}`}>
      <View aria-hidden className="flex-row gap-3">
        <View className="shrink gap-1">
          {totals.map(({ stat }) => (
            <Text key={stat} numberOfLines={1} adjustsFontSizeToFit>
              {STAT_LABELS[stat]}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-1">
          {totals.map(({ stat, xp }) => (
            <Meter
              key={stat}
              label={STAT_LABELS[stat]}
              share={xp / scale}
              className="flex-1 justify-center"
            />
          ))}
        </View>
        <View className="items-end gap-1">
          {totals.map(({ stat, xp }) => (
            <Text key={stat} tone="muted">
              {formatNumber(xp)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
