import { type ReactNode } from 'react';

import { Card, Eyebrow, Note, Text } from '@/components/ui';
import { type AchievementRule } from '@/domain/rewards/achievements';

export function NewAchievements({
  earned,
}: {
  earned: AchievementRule[];
}): ReactNode {
  if (earned.length === 0) return null;
  return (
    <Card edge="earned">
      <Eyebrow>
        {earned.length === 1 ? 'New achievement' : 'New achievements'}
      </Eyebrow>
      {earned.map(({ id, title, done }) => (
        <Note key={id} icon="award" tone="earned">
          <Text variant="label">{`${title}. `}</Text>
          <Text tone="muted">{done}</Text>
        </Note>
      ))}
    </Card>
  );
}
