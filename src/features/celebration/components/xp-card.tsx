import { type ReactNode } from 'react';

import { Card, Meter, Spread, Text, XpPill } from '@/components/ui';
import { type Reward } from '@/domain/rewards/reward';
import { levelAt, sumXp, xpLines } from '@/domain/rewards/xp';

export function XpCard({ reward }: { reward: Reward }): ReactNode {
  const lines = xpLines(reward.attempt);
  const { level, progress } = levelAt(reward.totalXp);
  return (
    <Card>
      {lines.map(({ label, xp }) => (
        <Spread key={label} accessible>
          <Text>{label}</Text>
          <Text>{`+${xp}`}</Text>
        </Spread>
      ))}
      <Spread className="mt-1">
        <Text variant="strong" tone={reward.isNewLevel ? 'earned' : 'cream'}>
          {reward.isNewLevel
            ? `You've reached level ${level}`
            : `Level ${level}`}
        </Text>
        <XpPill xp={sumXp(lines)} />
      </Spread>
      <Meter
        label={`Progress to level ${level + 1}`}
        share={progress}
        className="my-1"
      />
    </Card>
  );
}
